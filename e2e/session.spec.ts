import { createAccount } from '../tests/support/api';
import { expect, setAirplaneMode, test } from './support/fixtures';
import { findText } from './support/locators';

test('a signed-out deep link opens sign-in', async ({ openApp }) => {
  const page = await openApp({ url: '/orders' });
  await expect(page).toHaveURL('/sign-in');
});

test('the Offline banner appears in airplane mode and clears by itself', async ({ openApp }) => {
  const page = await openApp({ session: await createAccount(), url: '/orders' });
  await expect(page.getByRole('tab', { name: 'Đơn hàng' })).toBeVisible();
  const offlineBanner = findText(page, /^Ngoại tuyến\.$/);

  await setAirplaneMode(page, true);
  await expect(offlineBanner).toBeVisible();

  await setAirplaneMode(page, false);
  await expect(offlineBanner).toBeHidden();
});
