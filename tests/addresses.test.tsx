import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { listAddresses, saveAddress, type AddressInput, type Session } from '@/api/generated';
import { savedAddressesQuery } from '@/features/addresses/savedAddresses';
import { queryClient } from '@/features/query/queryClient';

import { callAs, createAccount, createOrder, RECEIVER_ADDRESS } from './support/api';
import { launchApp } from './support/app';
import { setAirplaneMode, stallNetwork } from './support/device';
import { pressButton, swipeToDelete, typeText } from './support/interactions';

const CITY = 'Thành phố hoặc mã bưu chính';
const STREET = 'Số nhà, tên đường';
const POSTCODE = 'Mã bưu chính';
const NAME = 'Tên người nhận';
const PHONE = 'Số điện thoại người nhận';
const PASTED_MESSAGE = 'Kevin Pham\nSĐT: +1 408 555 0134\n120 Main St, San Jose, CA 95112';

let session: Session;

beforeEach(async () => {
  session = await createAccount();
  await setStringAsync('');
});

const readSavedAddresses = async () => (await listAddresses(callAs(session))).data.items;

async function createSavedAddress(input: Partial<AddressInput> = {}) {
  return (await saveAddress({ ...callAs(session), body: { ...RECEIVER_ADDRESS, ...input } })).data;
}

async function openEditor(input?: Partial<AddressInput>) {
  const { id } = await createSavedAddress(input);
  return launchApp({ session, url: `/addresses/${id}` });
}

describe('the address form', () => {
  test('a suggestion fills the country, city, region and coordinates', async () => {
    const app = await launchApp({ session, url: '/addresses' });
    await pressButton('Thêm địa chỉ');
    await typeText(CITY, '95112');
    await pressButton('San Jose, 95112, California');
    await typeText(STREET, '120 Main St');
    await typeText(NAME, 'Kevin Pham');
    await typeText(PHONE, '(408) 555-0134');
    await pressButton('Lưu địa chỉ');

    await app.waitForPathname('/addresses');
    expect(screen.getByText('San Jose, California 95112')).toBeOnTheScreen();
    expect(await readSavedAddresses()).toMatchObject([{ lat: expect.closeTo(37.3, 0) }]);
  });

  test('a city outside the list is saved without the earlier coordinates', async () => {
    const app = await openEditor({ lat: 34.69, lng: 135.5 });
    await typeText(CITY, 'Làng Không Tên');
    await pressButton('Lưu địa chỉ');

    await app.waitForPathname('/addresses');
    const [actual] = await readSavedAddresses();
    expect(actual?.city).toBe('Làng Không Tên');
    expect(actual).not.toHaveProperty('lat');
  });

  test('a refused postcode shows the format of the country and keeps the input', async () => {
    await openEditor();
    await typeText(POSTCODE, '12');
    await pressButton('Lưu địa chỉ');

    expect(await screen.findByText(/^Hãy nhập mã bưu chính như \d{3}-\d{4}\.$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(POSTCODE)).toHaveDisplayValue('12');
  });

  test('going back with unsaved text asks first', async () => {
    const app = await launchApp({ session, url: '/addresses' });
    await pressButton('Thêm địa chỉ');
    await typeText(STREET, '120 Main St');
    await pressButton('Quay lại');

    expect(await screen.findByText('Bỏ các thay đổi?')).toBeOnTheScreen();
    await app.waitForPathname('/addresses/new');
    await pressButton('Bỏ thay đổi');
    await app.waitForPathname('/addresses');
  });

  test('going back during a slow save asks first', async () => {
    await launchApp({ session, url: '/addresses' });
    await pressButton('Thêm địa chỉ');
    await setStringAsync(PASTED_MESSAGE);
    await pressButton('Dán địa chỉ');
    await screen.findByDisplayValue('Kevin Pham');
    stallNetwork();
    await pressButton('Lưu địa chỉ');
    await screen.findByRole('button', { name: 'Lưu địa chỉ', busy: true });
    await pressButton('Quay lại');

    expect(await screen.findByText('Bỏ các thay đổi?')).toBeOnTheScreen();
  });
});

describe('pasting an address', () => {
  test('one tap fills the fields from the clipboard', async () => {
    await setStringAsync(PASTED_MESSAGE);
    await launchApp({ session, url: '/addresses/new' });
    await pressButton('Dán địa chỉ');

    await waitFor(() => expect(screen.getByLabelText(NAME)).toHaveDisplayValue('Kevin Pham'));
    expect(screen.getByLabelText(STREET)).toHaveDisplayValue('120 Main St');
    expect(screen.getByLabelText(POSTCODE)).toHaveDisplayValue('95112');
    expect(screen.getByRole('button', { name: 'Quốc gia: Mỹ' })).toBeOnTheScreen();
  });

  test('Undo restores the text that the paste replaced', async () => {
    await setStringAsync(PASTED_MESSAGE);
    await openEditor();
    await typeText(STREET, '9-9 Namba');
    await pressButton('Dán địa chỉ');
    await pressButton('Hoàn tác');

    expect(screen.getByLabelText(STREET)).toHaveDisplayValue('9-9 Namba');
    expect(screen.getByRole('button', { name: 'Quốc gia: Nhật Bản' })).toBeOnTheScreen();
  });

  test('an empty clipboard opens a sheet to paste into', async () => {
    await launchApp({ session, url: '/addresses/new' });
    await pressButton('Dán địa chỉ');
    await typeText('Tin nhắn có địa chỉ', PASTED_MESSAGE);
    await pressButton('Điền địa chỉ');

    await waitFor(() => expect(screen.getByLabelText(CITY)).toHaveDisplayValue('San Jose'));
  });

  test('a text over the limit stays in the sheet with the reason', async () => {
    const longText = 'Main St '.repeat(1_000);
    await setStringAsync(longText);
    await launchApp({ session, url: '/addresses/new' });
    await pressButton('Dán địa chỉ');

    expect(await screen.findByText('Nội dung dài quá. Hãy viết ngắn lại.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tin nhắn có địa chỉ')).toHaveDisplayValue(longText);
  });
});

describe('saved addresses', () => {
  test('a link opens an address beyond the first page', async () => {
    const { id } = await createSavedAddress({ line: '1 Oldest St' });
    await Promise.all(
      Array.from({ length: 20 }, (_, index) => createSavedAddress({ line: `${index} Umeda` })),
    );
    await launchApp({ session, url: `/addresses/${id}` });

    expect(await screen.findByLabelText(STREET)).toHaveDisplayValue('1 Oldest St');
  });

  test('a link to an unknown address says that it is gone', async () => {
    await launchApp({ session, url: '/addresses/unknown' });
    expect(await screen.findByText('Địa chỉ này không còn nữa')).toBeOnTheScreen();
  });

  test('the swipe action deletes only after confirmation', async () => {
    await createSavedAddress();
    await launchApp({ session, url: '/addresses' });
    await swipeToDelete(/^Sửa địa chỉ của/);

    await screen.findByText('Xoá địa chỉ này?');
    expect(await readSavedAddresses()).toHaveLength(1);
    await pressButton('Xoá địa chỉ');
    expect(await screen.findByText('Chưa có địa chỉ nào')).toBeOnTheScreen();
  });

  test('editing and deleting an address leaves its order unchanged', async () => {
    const order = await createOrder(session, { save_address: true });
    const app = await launchApp({ session, url: '/addresses' });
    await pressButton(/^Sửa địa chỉ của/);
    await typeText(CITY, 'Nagoya');
    await pressButton('Lưu địa chỉ');
    await app.waitForPathname('/addresses');
    await screen.findByText(/Nagoya/);
    await pressButton(/^Xoá địa chỉ của/);
    await pressButton('Xoá địa chỉ');
    await screen.findByText('Chưa có địa chỉ nào');

    await app.restart(`/orders/${order.id}`);
    await screen.findAllByText(/Osaka 530-0001/);
    expect(screen.queryByText(/Nagoya/)).not.toBeOnTheScreen();
    await pressButton('Đặt lại');
    await app.waitForPathname('/booking');
    expect(await screen.findByText('Osaka, Nhật Bản')).toBeOnTheScreen();
  });

  test('the list opens read-only after an offline cold start, without an earlier visit', async () => {
    await createSavedAddress();
    const app = await launchApp({ session });
    await waitFor(() =>
      expect(queryClient.getQueryData(savedAddressesQuery.queryKey)).toBeDefined(),
    );
    await setAirplaneMode(true);
    await app.restart('/addresses');

    expect(await screen.findByText(RECEIVER_ADDRESS.contact_name)).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.getByRole('button', { name: /^Xoá địa chỉ của/ })).toBeDisabled(),
    );
    expect(screen.getByRole('button', { name: 'Thêm địa chỉ' })).toBeDisabled();
  });
});
