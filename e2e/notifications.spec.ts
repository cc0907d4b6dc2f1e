import { createAccount, createOrder, signInAs } from '../tests/support/api';
import { expect, test } from './support/fixtures';
import { findButton, findField, findOption } from './support/locators';

test('Check 10: a status change reaches the owner by push and in the timeline', async ({
  openApp,
}) => {
  const session = await createAccount();
  const order = await createOrder(session);
  const staffPage = await openApp({
    session: await signInAs('staff'),
    url: `/staff/orders/${order.id}`,
  });
  const senderPage = await openApp({ session, url: '/notifications' });
  // The fake push service polls only after the app has asked it for a token.
  await senderPage.waitForResponse(/\/dev\/pushes/);

  await findOption(staffPage, 'Hải quan').click();
  await findField(staffPage, 'Ghi chú cho người gửi').fill('Hàng đã đến Osaka');
  await findButton(staffPage, 'Chuyển sang “Hải quan”').click();

  await senderPage.getByRole('alert').getByRole('button', { name: order.code }).click();
  await expect(senderPage).toHaveURL(`/orders/${order.id}`);
  await expect(senderPage.getByText('Hàng đã đến Osaka', { exact: true })).toBeVisible();
  await expect
    .poll(() => senderPage.evaluate('fakeServices.push.receivedMessages'))
    .toMatchObject([{ orderId: order.id, isForStaff: false }]);
});
