import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import { AccessibilityInfo } from 'react-native';

import type { Message } from '@/api/generated';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { ServicesContext } from '@/device/services';
import { getCachedMessages } from '@/features/chat/chatQueries';
import { useChat } from '@/features/chat/useChat';
import { queryClient } from '@/features/query/queryClient';
import { userStorage } from '@/features/session/userStorage';

import { createTestServices } from '../../../tests/support/services';
import { installStubServer, sendJson } from '../../../tests/support/stubServer';
import { ChatFeed } from './ChatFeed';

// Each render of a reply draws one Mascot, and each render of a question one `onFill` Text.
jest.mock('@/components/ui/Mascot', () => ({ Mascot: jest.fn(() => null) }));
jest.mock('@/components/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/ui/Text').Text),
}));

const CHAT_ID = randomUUID();
const CREATED_AT = '2027-01-08T02:12:00Z';

const stub = installStubServer();
const onScreenRender = jest.fn();
const ignorePress = () => {};
let storedMessages: Message[];
let streams: ServerResponse[];

function createExchange(reply: Partial<Message> = {}): [Message, Message] {
  const question: Message = {
    id: randomUUID(),
    chat_id: CHAT_ID,
    role: 'user',
    text: 'Gửi trà được không?',
    image_paths: [],
    cards: [],
    status: 'done',
    created_at: CREATED_AT,
  };
  const defaults = { id: randomUUID(), text: 'Câu trả lời cũ', reply_to_id: question.id };
  return [{ ...question, ...defaults, role: 'assistant', ...reply }, question];
}

function Chat() {
  const { items, messagesQuery } = useChat({ id: CHAT_ID, isNew: false });
  onScreenRender();
  return (
    <ChatFeed items={items} query={messagesQuery} onViewImage={ignorePress} onBook={ignorePress} />
  );
}

function renderChat(messages: Message[]) {
  const services = createTestServices();
  storedMessages = messages;
  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <Chat />
      </QueryClientProvider>
    </ServicesContext>,
  );
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  return services;
}

const formatEvent = (type: string, data: unknown) =>
  `event: ${type}\ndata: ${JSON.stringify(data)}\n\n`;

/** Opens a chat whose newest reply is still running on the server, as after a restart. */
async function openStreamingChat(messageCount = 2) {
  const [reply, message] = createExchange({ status: 'streaming', text: '' });
  const history = Array.from({ length: messageCount / 2 - 1 }, () => createExchange()).flat();
  renderChat([reply, message, ...history]);
  await waitFor(() => expect(streams).toHaveLength(1));
  const [stream] = streams as [ServerResponse];
  stream.write(formatEvent('started', { message, reply }));

  function storeReply(text: string): Message {
    const finishedReply: Message = { ...reply, status: 'done', text };
    storedMessages = [finishedReply, message, ...history];
    return finishedReply;
  }

  return {
    stream,
    questionId: message.id,
    storeReply,
    sendDelta: (text: string) => stream.write(formatEvent('delta', { text })),
    finishReply: (text: string) => stream.end(formatEvent('done', storeReply(text))),
  };
}

async function waitUntilReplyIsStored(): Promise<void> {
  await waitFor(() => expect(getCachedMessages(CHAT_ID)?.[0]?.status).toBe('done'));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

beforeEach(() => {
  streams = [];
  stub.respond = (response, { method, url }) => {
    if (method === 'POST') {
      streams.push(response.writeHead(200, { 'Content-Type': 'text/event-stream' }));
    } else if (url?.includes('/messages')) {
      sendJson(response, 200, { items: storedMessages });
    } else {
      sendJson(response, 200, { id: CHAT_ID, title: 'Trà', preview: '', updated_at: CREATED_AT });
    }
  };
});

afterEach(() => {
  userStorage.close();
  queryClient.clear();
});

describe('a streamed reply', () => {
  test.each([10, 1000])('a chunk re-renders one bubble of %i messages', async (messageCount) => {
    const { sendDelta } = await openStreamingChat(messageCount);
    sendDelta('Gửi ');
    await screen.findByText('Gửi');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    [Mascot, Text, onScreenRender].forEach((mock) => jest.mocked(mock).mockClear());

    sendDelta('được');
    await screen.findByText('Gửi được');

    const actual = {
      replies: jest.mocked(Mascot).mock.calls.length,
      questions: jest.mocked(Text).mock.calls.filter(([{ color }]) => color === 'onFill').length,
      screens: onScreenRender.mock.calls.length,
    };
    expect(actual).toEqual({ replies: 1, questions: 0, screens: 0 });
  });

  test('shows the thinking state before its first chunk', async () => {
    await openStreamingChat();
    expect(await screen.findByRole('progressbar', { name: 'Đang suy nghĩ…' })).toBeOnTheScreen();
  });

  test('resumes by repeating only the id of its question', async () => {
    const { questionId } = await openStreamingChat();
    const actual = stub.requests.find(({ method }) => method === 'POST')?.body;
    expect(actual).toBe(JSON.stringify({ id: questionId }));
  });

  test('Split character: one byte per chunk gives the same text', async () => {
    const { stream } = await openStreamingChat();
    for (const byte of Buffer.from(formatEvent('delta', { text: 'Được gửi' }))) {
      await new Promise((resolve) => stream.write(Buffer.of(byte), () => setImmediate(resolve)));
    }
    expect(await screen.findByText('Được gửi')).toBeOnTheScreen();
  });

  test('Reconnect: a finished stream that the server closes is not requested again', async () => {
    const { finishReply } = await openStreamingChat();
    finishReply('Được gửi');
    await waitUntilReplyIsStored();
    expect(streams).toHaveLength(1);
  });

  test('is announced without its Markdown when it completes', async () => {
    const { finishReply } = await openStreamingChat();
    finishReply('**Được gửi**');
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        'Trợ lý trả lời: Được gửi',
        { queue: true },
      ),
    );
  });

  test('keeps its partial text and offers Retry when the stream ends early', async () => {
    const { stream, sendDelta } = await openStreamingChat();
    sendDelta('Gửi được');
    stream.end();
    await screen.findByRole('button', { name: 'Thử lại' });
    expect(screen.getByText('Gửi được')).toBeOnTheScreen();
  });

  test('Background: a reply whose connection was cut is complete on return', async () => {
    const { stream, storeReply } = await openStreamingChat();
    act(() => focusManager.setFocused(false));
    stream.destroy();
    await screen.findByRole('button', { name: 'Thử lại' });
    storeReply('Được gửi');

    act(() => focusManager.setFocused(true));

    await screen.findByText('Được gửi');
    expect(screen.queryByRole('button', { name: 'Thử lại' })).toBeNull();
  });

  test('completes after the user leaves the screen', async () => {
    const { finishReply } = await openStreamingChat();
    screen.update(<></>);
    finishReply('Được gửi');
    await waitUntilReplyIsStored();
    expect(getCachedMessages(CHAT_ID)?.[0]?.text).toBe('Được gửi');
  });

  test('raises the new-message pill while the user reads the history', async () => {
    const { finishReply } = await openStreamingChat(10);
    fireEvent.scroll(screen.getByTestId('chat-feed'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 400 },
        contentSize: { width: 390, height: 2000 },
        layoutMeasurement: { width: 390, height: 600 },
      },
    });
    await screen.findByRole('button', { name: 'Xuống tin nhắn mới nhất' });
    finishReply('Được gửi');
    expect(await screen.findByRole('button', { name: 'Tin nhắn mới' })).toBeOnTheScreen();
  });
});

test('reaching the oldest loaded message loads the next page', async () => {
  const respondByDefault = stub.respond;
  stub.respond = (response, request) => {
    if (!request.url?.includes('/messages')) return respondByDefault(response, request);
    const page = request.url.includes('cursor=older')
      ? { items: createExchange({ text: 'Trang trước' }) }
      : { items: storedMessages, next_cursor: 'older' };
    sendJson(response, 200, page);
  };
  renderChat(createExchange());
  await screen.findByText('Câu trả lời cũ');

  fireEvent(screen.getByTestId('chat-feed'), 'endReached');

  expect(await screen.findByText('Trang trước')).toBeOnTheScreen();
});

describe('the Markdown of a reply', () => {
  test('opens an https link', async () => {
    const { system } = renderChat(createExchange({ text: '[Nguồn](https://example.com/a)' }));
    fireEvent.press(await screen.findByRole('link', { name: 'Nguồn' }));
    expect(system.openedUrls).toEqual(['https://example.com/a']);
  });

  test.each(['javascript:alert(1)', 'tel:0905550172', 'guixa://booking'])(
    'shows a link to %s as plain text',
    async (url) => {
      renderChat(createExchange({ text: `[Nguồn](${url})` }));
      await screen.findByText('Nguồn');
      expect(screen.queryByRole('link')).toBeNull();
    },
  );

  test('shows the description of an image instead of loading it', async () => {
    renderChat(createExchange({ text: '![Thùng hàng](https://example.com/a.png)' }));
    await screen.findByText('Thùng hàng');
    expect(screen.UNSAFE_root.findAll(({ props }) => 'source' in props)).toEqual([]);
  });

  test('shows HTML as text', async () => {
    const expected = '<img src="https://example.com/a.png">';
    renderChat(createExchange({ text: expected }));
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});
