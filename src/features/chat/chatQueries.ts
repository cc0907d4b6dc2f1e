import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import {
  type Chat,
  type ChatPage,
  getChat,
  listChats,
  listMessages,
  type Message,
  type MessagePage,
} from '@/api/generated';
import { cursorPagination, flattenPages, updatePageItems } from '@/features/query/pagination';
import { queryClient } from '@/features/query/queryClient';
import { queryKeys } from '@/features/query/queryKeys';

export const getChatQuery = (id: string) =>
  queryOptions({
    queryKey: [queryKeys.chats, 'detail', id],
    queryFn: async ({ signal }) => (await getChat({ path: { id }, signal })).data,
  });

/** A chat's messages, newest first. */
export const getMessagesQuery = (chatId: string) =>
  infiniteQueryOptions({
    ...cursorPagination,
    queryKey: [queryKeys.chats, 'messages', chatId],
    select: flattenPages<Message>,
    queryFn: async ({ pageParam, signal }): Promise<MessagePage> =>
      (await listMessages({ path: { id: chatId }, query: { cursor: pageParam }, signal })).data,
  });

export function getCachedMessages(chatId: string): Message[] | undefined {
  const data = queryClient.getQueryData(getMessagesQuery(chatId).queryKey);
  return data && flattenPages(data);
}

/** Replaces the cached messages that have these ids, and adds the others as the newest. */
export function cacheMessages(chatId: string, messages: Message[]): void {
  const cachedIds = new Set(getCachedMessages(chatId)?.map(({ id }) => id));
  queryClient.setQueryData(getMessagesQuery(chatId).queryKey, (data) =>
    updatePageItems(
      data ?? { pages: [{ items: [] }], pageParams: [undefined] },
      (items, pageIndex) => [
        ...(pageIndex === 0 ? messages.filter(({ id }) => !cachedIds.has(id)) : []),
        ...items.map((item) => messages.find(({ id }) => id === item.id) ?? item),
      ],
    ),
  );
}

/** Fetches the messages of each changed chat, one request at a time, up to the first failure. */
async function prefetchMessages(chats: Chat[]): Promise<void> {
  for (const chat of chats) {
    const newestMessage = getCachedMessages(chat.id)?.[0];
    if (newestMessage?.created_at !== chat.updated_at || newestMessage.status !== 'done') {
      await queryClient.fetchInfiniteQuery(getMessagesQuery(chat.id));
    }
  }
}

/** Each page also caches its chats and their latest messages, so that they open offline. */
export const chatListQuery = infiniteQueryOptions({
  ...cursorPagination,
  queryKey: [queryKeys.chats, 'list'],
  select: flattenPages<Chat>,
  async queryFn({ pageParam, signal }): Promise<ChatPage> {
    const { data } = await listChats({ query: { cursor: pageParam }, signal });
    data.items.forEach((chat) => queryClient.setQueryData(getChatQuery(chat.id).queryKey, chat));
    // A chat that was not prefetched loads, or reports its failure, when it is opened.
    prefetchMessages(data.items).catch(() => undefined);
    return data;
  },
});
