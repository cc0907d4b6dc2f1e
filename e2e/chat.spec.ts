import { createAccount } from '../tests/support/api';
import { expect, test } from './support/fixtures';

test('Check 6: a question with an image gets a Vietnamese reply, and the chat is kept', async ({
  openApp,
}) => {
  const question = '5 kg cà phê này gửi đi Mỹ được không?';
  const page = await openApp({ session: await createAccount(), url: '/chats' });
  await page.getByRole('button', { name: 'Đặt câu hỏi' }).click();

  await page.getByRole('button', { name: 'Đính kèm ảnh' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Chọn từ thư viện' }).click();
  await (await fileChooser).setFiles('dev/assets/sample-parcel.jpg');
  await page.getByRole('textbox', { name: 'Tin nhắn' }).fill(question);
  await page.getByRole('button', { name: 'Gửi', exact: true }).click();

  const feed = page.getByTestId('chat-feed');
  await expect(feed.getByText('Đây là câu trả lời mẫu')).toBeVisible();
  await expect(feed.getByText('Chỉ mang tính tham khảo')).toBeVisible();

  await page.goto('/chats');
  await page.getByRole('button', { name: question }).click();
  await expect(feed.getByText('Đây là câu trả lời mẫu')).toBeVisible();
  await expect(feed.getByRole('button', { name: 'Xem ảnh 1' })).toBeVisible();
});
