import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { getChat, listChats, listMessages, type Chat } from '@/api/generated';
import { cursorPagination, flattenPages } from '@/features/query/pagination';
import { queryClient } from '@/features/query/queryClient';

export const getChatQuery = (id: string) =>
  queryOptions({
    queryKey: ['chats', 'detail', id],
    queryFn: async ({ signal }) => (await getChat({ path: { id }, signal })).data,
  });

/** A chat's messages, newest first. */
export const getMessagesQuery = (chatId: string) =>
  infiniteQueryOptions({
    ...cursorPagination,
    queryKey: ['chats', 'messages', chatId],
    select: flattenPages,
    queryFn: async ({ pageParam, signal }) =>
      (await listMessages({ path: { id: chatId }, query: { cursor: pageParam }, signal })).data,
  });

/** Caches the latest messages of each chat that has changed, one request at a time. */
async function prefetchMessages(chats: Chat[], signal: AbortSignal): Promise<void> {
  for (const chat of chats) {
    if (signal.aborted) return;
    const messagesQuery = getMessagesQuery(chat.id);
    const newestMessage = queryClient.getQueryData(messagesQuery.queryKey)?.pages[0]?.items[0];
    if (newestMessage?.created_at !== chat.updated_at) {
      await queryClient.prefetchInfiniteQuery(messagesQuery);
    }
  }
}

/** Each page also caches its chats and their latest messages, so that they open offline. */
export const chatListQuery = infiniteQueryOptions({
  ...cursorPagination,
  queryKey: ['chats', 'list'],
  select: flattenPages,
  async queryFn({ pageParam, signal }) {
    const { data } = await listChats({ query: { cursor: pageParam }, signal });
    data.items.forEach((chat) => queryClient.setQueryData(getChatQuery(chat.id).queryKey, chat));
    void prefetchMessages(data.items, signal);
    return data;
  },
});
