import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Message } from '@/api/generated';

import { createAccount } from '../../tests/support/api';
import { createChatWith } from '../../tests/support/chats';
import { scanSamplePhoto } from '../../tests/support/scans';
import { describeScreens, type ScreenContext } from '../support/describeScreens';
import { holdRequests, refuseRequests, setAirplaneMode } from '../support/fixtures';
import { pressAndWaitForText, waitForText } from '../support/interactions';

const QUESTION = '5 kg cà phê rang gửi đi Mỹ được không, hết bao nhiêu?';
const RICH_MARKDOWN = `## Gửi được bạn nhé

1. Giữ nguyên **bao bì** và nhãn
2. Khai báo với [hải quan Mỹ](https://www.cbp.gov)
   - Ghi rõ là *quà tặng*

| Dịch vụ | Thời gian | Hợp với |
| --- | --- | --- |
| Hàng không | 3–5 ngày | Hàng nhẹ |
| Đường biển | 35–50 ngày | Hàng nặng |

> Mã HS là \`0901.21\`.

---

\`\`\`
Roasted coffee, 5 kg
\`\`\``;

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function openList({ openApp }: ScreenContext): Promise<Page> {
  const session = await createAccount();
  await Promise.all(
    [
      QUESTION,
      'Sạc dự phòng đi Nhật',
      'Shop mình muốn gửi 120 kg bánh tráng, mì gói và cá khô sang Hàn Quốc trước Tết thì cần gì?',
    ].map((question) => createChatWith(session, question)),
  );
  const page = await openApp({ session, url: '/chats' });
  await page.getByText('Sạc dự phòng đi Nhật').waitFor();
  return page;
}

async function openEmptyChat({ openApp, t }: ScreenContext): Promise<Page> {
  const url = `/chat/${randomUUID()}?is_new=true`;
  const page = await openApp({ session: await createAccount(), url });
  await page.getByText(t('chat:welcome.title')).waitFor();
  return page;
}

async function openStoredChat({ openApp }: ScreenContext, ...questions: string[]): Promise<Page> {
  const session = await createAccount();
  const page = await openApp({
    session,
    url: `/chat/${await createChatWith(session, ...questions)}`,
  });
  await page.getByTestId('chat-feed').waitFor();
  return page;
}

/** Shows a chat whose reply has the given fields, which the fake model cannot produce. */
async function openEditedReply({ openApp }: ScreenContext, reply: Partial<Message>): Promise<Page> {
  const session = await createAccount();
  const chatId = await createChatWith(session, QUESTION);
  const page = await openApp({
    session,
    url: `/chat/${chatId}`,
    prepare: (newPage) =>
      newPage.route('**/chats/*/messages*', async (route) => {
        if (route.request().method() !== 'GET') return;
        const response = await route.fetch();
        const { items } = (await response.json()) as { items: Message[] };
        const editedItems = [{ ...items[0], cards: [], ...reply }, items[1]];
        await route.fulfill({ response, json: { items: editedItems } });
      }),
  });
  await page.getByTestId('chat-feed').waitFor();
  return page;
}

async function attachPhotos(page: Page, { t }: ScreenContext, count: number): Promise<void> {
  await getButton(page, t('chat:image.attach')).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('chat:image.gallery')).click();
  await (await fileChooser).setFiles(Array(count).fill('dev/assets/sample-parcel.jpg'));
  await getButton(page, t('chat:image.remove', { number: count })).waitFor();
}

async function sendText(page: Page, { t }: ScreenContext, text: string): Promise<void> {
  await page.getByRole('textbox').fill(text);
  await getButton(page, t('chat:composer.send')).click();
}

async function sendRefusedMessage(context: ScreenContext): Promise<Page> {
  const page = await openEmptyChat(context);
  await refuseRequests(page, '/chats/*/messages', 429, 'message_rate_limited');
  await attachPhotos(page, context, 3);
  await sendText(page, context, QUESTION);
  await getButton(page, context.t('actions.retry')).waitFor();
  return page;
}

describeScreens('chat', {
  list: openList,
  async 'list empty'({ openApp, t }) {
    const page = await openApp({ session: await createAccount(), url: '/chats' });
    await page.getByText(t('chat:list.emptyTitle')).waitFor();
    return page;
  },
  async 'list deletion'(context) {
    const page = await openList(context);
    await getButton(page, context.t('actions.delete')).first().dispatchEvent('click');
    await page.getByText(context.t('chat:deletion.title')).waitFor();
    return page;
  },
  new: openEmptyChat,
  async 'new from a scan'({ openApp, t }) {
    const session = await createAccount();
    const scan = await scanSamplePhoto(session, 'JP');
    const url = `/chat/${randomUUID()}?is_new=true&scan_id=${scan.id}`;
    const page = await openApp({ session, url });
    await page.getByText(t('chat:welcome.scanTitle')).waitFor();
    return page;
  },
  async 'attach sheet'(context) {
    const page = await openEmptyChat(context);
    await getButton(page, context.t('chat:image.attach')).click();
    await getButton(page, context.t('chat:image.camera')).waitFor();
    return page;
  },
  async 'draft past the limit'(context) {
    const page = await openEmptyChat(context);
    await attachPhotos(page, context, 2);
    await getButton(page, context.t('chat:image.view', { number: 2 })).waitFor();
    await holdRequests(page, '/media');
    await attachPhotos(page, context, 1);
    await page.getByRole('textbox').fill(`${QUESTION} `.repeat(38));
    return page;
  },
  thinking: (context) => openEditedReply(context, { status: 'streaming', text: '' }),
  'reply with cards': (context) => openStoredChat(context, QUESTION),
  'reply in Markdown': (context) => openEditedReply(context, { text: RICH_MARKDOWN }),
  async 'reply failed'(context) {
    const page = await openEmptyChat(context);
    await attachPhotos(page, context, 1);
    await sendText(page, context, 'Thùng này gửi đi Mỹ được không? #fail');
    await getButton(page, context.t('actions.retry')).waitFor();
    return page;
  },
  'reply without text': (context) =>
    openEditedReply(context, { status: 'failed', text: '', error_code: 'model_timeout' }),
  async 'attachment failed'(context) {
    const page = await openEmptyChat(context);
    await refuseRequests(page, '/media', 429, 'upload_rate_limited');
    await attachPhotos(page, context, 1);
    return waitForText(page, context.t('errors:upload_rate_limited'));
  },
  async sending(context) {
    const page = await openEmptyChat(context);
    await holdRequests(page, '/chats/*/messages');
    await sendText(page, context, QUESTION);
    return waitForText(page, context.t('chat:question.sending'));
  },
  'message refused': sendRefusedMessage,
  async 'list with an unsent message'(context) {
    const page = await sendRefusedMessage(context);
    await page.goto('/chats');
    return waitForText(page, context.t('chat:list.unsent'));
  },
  async 'unsent message deletion'(context) {
    const { t } = context;
    const page = await sendRefusedMessage(context);
    return pressAndWaitForText(page, t('actions.delete'), t('chat:question.deletion.title'));
  },
  async 'new offline'(context) {
    const page = await openEmptyChat(context);
    await setAirplaneMode(page, true);
    return waitForText(page, context.t('offline.title'));
  },
  async 'history offline'(context) {
    const page = await openStoredChat(context, 'Sạc dự phòng đi Nhật', QUESTION);
    await setAirplaneMode(page, true);
    await page.getByTestId('chat-feed').evaluate((feed) => (feed.scrollTop = 800));
    await getButton(page, context.t('chat:feed.scrollToNewest')).waitFor();
    return page;
  },
  async loading({ openApp }) {
    const page = await openApp({
      session: await createAccount(),
      url: `/chat/${randomUUID()}`,
      prepare: (newPage) => holdRequests(newPage, '/chats/**'),
    });
    await page.getByRole('progressbar').last().waitFor();
    return page;
  },
  async error({ openApp, t }) {
    const page = await openApp({ session: await createAccount(), url: `/chat/${randomUUID()}` });
    await page.getByText(t('errors:not_found')).waitFor();
    return page;
  },
});
