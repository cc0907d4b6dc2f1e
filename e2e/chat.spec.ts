import { createAccount } from '../tests/support/api';
import { expect, test } from './support/fixtures';
import { findButton, findField } from './support/locators';

test('Check 6: a question with an image gets a Vietnamese reply, and the chat is kept', async ({
  openApp,
}) => {
  const question = '5 kg cà phê này gửi đi Mỹ được không?';
  const page = await openApp({ session: await createAccount(), url: '/chats' });
  await findButton(page, 'Đặt câu hỏi').click();

  await findButton(page, 'Đính kèm ảnh').click();
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, 'Chọn từ thư viện').click();
  await (await fileChooser).setFiles('dev/assets/sample-parcel.jpg');
  await findField(page, 'Tin nhắn').fill(question);
  await findButton(page, 'Gửi').click();

  const feed = page.getByTestId('chat-feed');
  await expect(feed.getByText('Đây là câu trả lời mẫu')).toBeVisible();
  await expect(feed.getByText('Chỉ mang tính tham khảo')).toBeVisible();

  await page.goto('/chats');
  await page.getByRole('button', { name: question }).click();
  await expect(feed.getByText('Đây là câu trả lời mẫu')).toBeVisible();
  await expect(feed.getByRole('button', { name: 'Xem ảnh 1' })).toBeVisible();
});
