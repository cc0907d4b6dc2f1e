import type { Page } from '@playwright/test';

import { listOrders } from '@/api/generated';

import {
  callAs,
  createAccount,
  createEmailAddress,
  createOrder,
  signInAs,
  TEST_PASSWORD,
} from '../tests/support/api';
import { expect, setAirplaneMode, test } from './support/fixtures';
import { findButton, findField, findOption, findText } from './support/locators';

const ORDER_CODE = /UC-\d{6}-\d{4,}/;
const ORDER_URL = /\/orders\/[\da-f-]{36}$/;

async function continueToStep(page: Page, stepNumber: number): Promise<void> {
  await findButton(page, 'Tiếp tục').click();
  await expect(findText(page, `Bước ${stepNumber} trên 5`)).toBeVisible();
}

async function openScan(page: Page, country: string): Promise<void> {
  await findButton(page, 'Quét hàng').click();
  await findButton(page, /^Nước nhận/).click();
  await findOption(page, country).click();
}

async function bookAirQuote(page: Page, weight: string): Promise<void> {
  await findButton(page, 'Tính cước').click();
  await findField(page, 'Tổng cân nặng').fill(weight);
  await findButton(page, 'Tính cước').click();
  await findButton(page, /^Hàng không, /).click();
}

/** Returns the new order's code, once its screen is open. */
async function confirmOrder(page: Page): Promise<string> {
  await findButton(page, 'Xác nhận tạo đơn').click();
  await expect(findText(page, /Đã tạo đơn UC-/)).toBeVisible();
  await expect(page).toHaveURL(ORDER_URL);
  return page.getByRole('heading', { name: ORDER_CODE }).innerText();
}

async function signUp(page: Page): Promise<void> {
  await findButton(page, 'Đăng ký').click();
  await findField(page, 'E-mail').fill(createEmailAddress());
  await findField(page, 'Mật khẩu').fill(TEST_PASSWORD);
  await findButton(page, 'Tạo tài khoản').click();
  await findField(page, 'Họ và tên').fill('Đặng Mỹ Duyên');
  await findField(page, 'Số điện thoại').fill('090 555 0172');
  await findButton(page, 'Lưu và bắt đầu').click();
}

async function setStatusAsStaff(page: Page, status: string): Promise<void> {
  await findOption(page, status).click();
  await findButton(page, `Chuyển sang “${status}”`).click();
}

test('Check 7: a new user scans, books and follows a parcel to delivery', async ({ openApp }) => {
  test.slow();
  const staff = await openApp({ session: await signInAs('staff'), url: '/queue' });
  const sender = await openApp();

  await test.step('sign up', () => signUp(sender));

  await test.step('scan the parcel', async () => {
    await openScan(sender, 'Nhật Bản');
    await findButton(sender, 'Chụp ảnh').click();
    await findButton(sender, 'Chụp').click();
    await expect(findText(sender, 'Có 1 món bị cấm gửi đi Nhật Bản')).toBeVisible();
  });

  const orderCode = await test.step('quote and book', async () => {
    await bookAirQuote(sender, '2,5');
    await findField(sender, 'Thành phố hoặc mã bưu chính').fill('osak');
    await findButton(sender, 'Osaka, Osaka').click();
    await findField(sender, 'Số nhà, tên đường').fill('1-2-3 Umeda');
    await findField(sender, 'Mã bưu chính').fill('5300001');
    await continueToStep(sender, 2);
    await continueToStep(sender, 3);
    await expect(findField(sender, 'Tên người gửi')).toHaveValue('Đặng Mỹ Duyên');
    await findField(sender, 'Tên người nhận').fill('Trần Minh Anh');
    await findField(sender, 'Số điện thoại người nhận').fill('090 1234 5678');
    await findField(sender, 'Tỉnh, thành phố').fill('Đà Nẵng');
    await findField(sender, 'Số nhà, tên đường').fill('12 Nguyễn Huệ');
    await continueToStep(sender, 4);
    await expect(findField(sender, 'Mô tả hàng')).toHaveValue(/sạc dự phòng/i);
    await continueToStep(sender, 5);
    await expect(findText(sender, 'Có 1 món bị cấm gửi đi Nhật Bản')).toBeVisible();
    await expect(findText(sender, '925.000 ₫')).toBeVisible();
    const [code] = await Promise.all([
      confirmOrder(sender),
      expect(findText(staff, /Đơn mới UC-/)).toBeVisible(),
    ]);
    await expect(findText(sender, 'Chờ tư vấn viên duyệt')).toBeVisible();
    return code;
  });

  await test.step('the consultant moves the order to customs', async () => {
    await findButton(staff, new RegExp(orderCode)).click();
    await setStatusAsStaff(staff, 'Hải quan');
    await expect(findText(sender, `${orderCode} · `)).toBeVisible();
    // Only a milestone that has been reached has a time beside it.
    await expect(findText(sender, /^Làm thủ tục hải quan\d\d\/\d\d \d\d:\d\d$/)).toBeVisible();
  });

  await test.step('the consultant marks it delivered', async () => {
    await setStatusAsStaff(staff, 'Đã giao');
    await expect(findText(sender, /Đã giao ngày/)).toBeVisible();
  });

  await test.step('the receiver is a saved address', async () => {
    await sender.goto('/addresses');
    await expect(findText(sender, 'Trần Minh Anh')).toBeVisible();
  });
});

test('a shop checks by name, pastes the address, declares and shares a tracking link', async ({
  openApp,
}) => {
  const session = await createAccount({ company: 'Shop Mây Tre' });
  const shop = await openApp({ session, permissions: ['clipboard-read', 'clipboard-write'] });

  await test.step('check the goods by name', async () => {
    await openScan(shop, 'Mỹ');
    await findOption(shop, 'Gõ tên').click();
    await findField(shop, 'Bạn định gửi những gì?').fill('3 ao len');
    await expect(findText(shop, 'Được gửi')).toBeVisible();
  });

  await test.step('paste the address', async () => {
    await bookAirQuote(shop, '5');
    const message = 'Kevin Pham\nSĐT: 408 555 0134\nĐịa chỉ: 120 Main St, San Jose, CA 95112';
    await shop.evaluate((text) => navigator.clipboard.writeText(text), message);
    await findButton(shop, 'Dán địa chỉ').click();
    await expect(findField(shop, 'Mã bưu chính')).toHaveValue('95112');
    await continueToStep(shop, 2);
    await continueToStep(shop, 3);
    await expect(findField(shop, 'Tên người nhận')).toHaveValue('Kevin Pham');
    await continueToStep(shop, 4);
  });

  const orderCode = await test.step('declare and confirm', async () => {
    await expect(findText(shop, 'Được gửi')).toBeVisible();
    await shop.getByRole('switch', { name: 'Tờ khai hải quan' }).click();
    await findOption(shop, 'Hàng bán').click();
    await findField(shop, 'Đơn giá').fill('350.000');
    await continueToStep(shop, 5);
    return confirmOrder(shop);
  });

  const { data: orders } = await listOrders(callAs(session));
  expect(orders.items[0]?.declaration).toMatchObject({
    purpose: 'sale',
    lines: [{ quantity: 3, unit_value_vnd: 350_000 }],
  });

  await test.step('the receiver opens the tracking link signed out', async () => {
    await findButton(shop, 'Chia sẻ và giấy tờ').click();
    await findButton(shop, 'Tạo liên kết').click();
    const receiver = await openApp({ url: await findText(shop, /^http/).innerText() });
    await expect(findText(receiver, orderCode)).toBeVisible();
    await expect(findText(receiver, 'San Jose')).toBeVisible();
    await expect(receiver.locator('body')).not.toContainText('120 Main St');
  });
});

test('Check 12: offline, an order opens from the cache and Confirm is blocked', async ({
  openApp,
}) => {
  const session = await createAccount();
  const order = await createOrder(session);
  const page = await openApp({ session, url: `/orders/${order.id}` });
  await findButton(page, 'Đặt lại').click();
  await findButton(page, 'Xem lại đơn').click();

  await setAirplaneMode(page, true);
  await expect(findText(page, 'Ngoại tuyến.')).toBeVisible();
  await expect(findButton(page, 'Xác nhận tạo đơn')).toBeDisabled();

  await page.goto(`/orders/${order.id}`);
  await expect(findText(page, 'Ngoại tuyến.')).toBeVisible();
  await expect(findText(page, order.receiver.line)).toBeVisible();
});
