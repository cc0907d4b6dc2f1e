import { createAccount, createOrder } from '../tests/support/api';
import { expect, test } from './support/fixtures';

const PAGE_SIZE = 20;

test('scrolling to the end of the orders loads the next page', async ({ openApp }) => {
  const session = await createAccount();
  const oldestOrder = await createOrder(session);
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => createOrder(session)));
  const page = await openApp({ session, url: '/orders' });
  await page.getByText('佐藤 花').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await page.getByText(oldestOrder.code).isVisible()).toBe(true);
  }).toPass();
});
