import { toApiError } from '@/api/ApiError';
import { readEventStream } from '@/api/eventStream';
import { createChat, type ErrorCode, type Message, type MessageInput } from '@/api/generated';
import {
  zErrorCode,
  zMessage,
  zMessageCard,
  zReplyDelta,
  zReplyStart,
  zStreamFailure,
} from '@/api/generated/zod.gen';
import { queryClient } from '@/features/query/queryClient';
import { queryKeys } from '@/features/query/queryKeys';
import { createUserStore } from '@/features/session/createUserStore';
import { userStorage } from '@/features/session/userStorage';

import { cacheMessages, chatListQuery, getCachedMessages, getMessagesQuery } from './chatQueries';
import { markUnsent, type OutboxMessage, removeFromOutbox, saveToOutbox } from './outbox';

const EVENT_SCHEMAS = {
  started: zReplyStart,
  delta: zReplyDelta,
  card: zMessageCard,
  done: zMessage,
  failed: zStreamFailure,
};

interface LiveReply extends Pick<Message, 'text' | 'cards'> {
  questionId: string;
}

/**
 * The reply that each chat is receiving, by chat id. It is outside the query cache, so that a chunk
 * re-renders one bubble, and outside the screen, so that it continues after the user leaves.
 */
export const useLiveReplies = createUserStore<Record<string, LiveReply | undefined>>({});

const abortControllers = new Map<string, AbortController>();

export function abortReply(chatId: string): void {
  abortControllers.get(chatId)?.abort();
}

userStorage.onUserChange(() => abortControllers.forEach((controller) => controller.abort()));

function updateLiveReply(chatId: string, update: (reply: LiveReply) => Partial<LiveReply>): void {
  useLiveReplies.setState(({ [chatId]: reply }) => ({
    [chatId]: reply && { ...reply, ...update(reply) },
  }));
}

/** Keeps the partial content. A reply that a refetch has found complete stays complete. */
function markReplyFailed(chatId: string, errorCode: ErrorCode): void {
  const liveReply = useLiveReplies.getState()[chatId];
  if (!liveReply) return;
  const { questionId, text, cards } = liveReply;
  const reply = getCachedMessages(chatId)?.find(({ reply_to_id }) => reply_to_id === questionId);
  if (!reply || reply.status === 'done') return;
  const content = text || cards.length > 0 ? { text, cards } : {};
  cacheMessages(chatId, [{ ...reply, ...content, status: 'failed', error_code: errorCode }]);
}

function readReply(chatId: string, body: MessageInput, signal: AbortSignal): Promise<void> {
  return readEventStream({
    path: `/chats/${chatId}/messages`,
    body,
    signal,
    schemas: EVENT_SCHEMAS,
    onEvent({ type, data }) {
      if (type === 'delta') {
        return updateLiveReply(chatId, ({ text }) => ({ text: text + data.text }));
      }
      if (type === 'card') {
        return updateLiveReply(chatId, ({ cards }) => ({ cards: [...cards, data] }));
      }
      // A page requested before this event would overwrite it with the earlier state.
      void queryClient.cancelQueries({ queryKey: getMessagesQuery(chatId).queryKey });
      if (type === 'failed') return markReplyFailed(chatId, data.code);
      if (type === 'done') return cacheMessages(chatId, [data]);
      cacheMessages(chatId, [data.reply, data.message]);
      removeFromOutbox(({ id }) => id === body.id);
      void queryClient.invalidateQueries({ queryKey: chatListQuery.queryKey });
    },
  });
}

/** Runs `request` as the chat's only open request. A failure is set on the message or its reply. */
async function runRequest(
  chatId: string,
  questionId: string,
  request: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  if (useLiveReplies.getState()[chatId]) return;
  const controller = new AbortController();
  abortControllers.set(chatId, controller);
  useLiveReplies.setState({ [chatId]: { questionId, text: '', cards: [] } });
  try {
    await request(controller.signal);
    if (!controller.signal.aborted)
      void queryClient.invalidateQueries({ queryKey: [queryKeys.chats] });
  } catch (error) {
    const { code, fieldErrors } = toApiError(error);
    markUnsent(questionId, fieldErrors[0]?.code ?? code);
    markReplyFailed(chatId, zErrorCode.catch('interrupted').parse(code));
  } finally {
    abortControllers.delete(chatId);
    useLiveReplies.setState({ [chatId]: undefined });
  }
}

/** Sends a message and receives its reply. Repeating the call for one id duplicates nothing. */
export function sendOutboxMessage(message: OutboxMessage): Promise<void> {
  const { id, chatId, scanId, text, imagePaths } = message;
  saveToOutbox(message);
  return runRequest(chatId, id, async (signal) => {
    if (!getCachedMessages(chatId)) {
      await createChat({ body: { id: chatId, scan_id: scanId }, signal });
    }
    await readReply(chatId, { id, text, image_paths: imagePaths }, signal);
  });
}

/** Repeats the question's id: the server replays a running or finished reply, or restarts a failed one. */
export async function requestReply({ chat_id: chatId, reply_to_id: id }: Message): Promise<void> {
  if (id) await runRequest(chatId, id, (signal) => readReply(chatId, { id }, signal));
}
