import { createAccount, createOrder, updateOrderAsStaff } from '../tests/support/api';
import { expect, test } from './support/fixtures';

test('Check 10: a status change reaches the owner by push and in the timeline', async ({
  openApp,
}) => {
  const session = await createAccount();
  const order = await createOrder(session);
  const senderPage = await openApp({ session, url: '/notifications' });
  // The fake push service polls only after the app has asked it for a token.
  await senderPage.waitForResponse(/\/dev\/pushes/);

  await updateOrderAsStaff(order.id, { status: 'customs', note: 'Hàng đã đến Osaka' });

  await senderPage.getByRole('alert').getByRole('button', { name: order.code }).click();
  await expect(senderPage).toHaveURL(`/orders/${order.id}`);
  await expect(senderPage.getByText('Hàng đã đến Osaka', { exact: true })).toBeVisible();
  await expect
    .poll(() => senderPage.evaluate('fakeServices.push.receivedMessages'))
    .toMatchObject([{ orderId: order.id, isForStaff: false }]);
});
