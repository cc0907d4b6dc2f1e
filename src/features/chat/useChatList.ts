import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { toApiError } from '@/api/ApiError';
import { deleteChat, type Chat } from '@/api/generated';
import { updatePageItems } from '@/features/query/pagination';
import { queryClient } from '@/features/query/queryClient';

import { chatListQuery, getChatQuery, getMessagesQuery } from './chatQueries';
import { removeFromOutbox, useOutbox, type OutboxMessage } from './outbox';
import { abortReply } from './replyStream';

export interface ListedChat extends Chat {
  hasUnsentMessage: boolean;
  /** True when only the outbox knows the chat. */
  isNew: boolean;
}

/** The server lists a chat only once it has a message, so the outbox supplies the others. */
function listChatsWithOutbox(chats: Chat[], outboxMessages: OutboxMessage[]): ListedChat[] {
  const unsentMessages = new Map(outboxMessages.map((message) => [message.chatId, message]));
  const newChats = [...unsentMessages.values()]
    .filter(({ chatId }) => !chats.some(({ id }) => id === chatId))
    .map(({ chatId, scanId, text, createdAt }) => ({
      id: chatId,
      title: text,
      preview: '',
      scan_id: scanId,
      updated_at: createdAt,
      hasUnsentMessage: true,
      isNew: true,
    }));
  return [
    ...newChats,
    ...chats.map((chat) => ({
      ...chat,
      hasUnsentMessage: unsentMessages.has(chat.id),
      isNew: false,
    })),
  ];
}

export function useChatList() {
  const query = useInfiniteQuery(chatListQuery);
  const outboxMessages = useOutbox((state) => state.messages);
  const chats = useMemo(
    () => listChatsWithOutbox(query.data ?? [], outboxMessages),
    [query.data, outboxMessages],
  );
  return { query, chats };
}

export function useDeleteChat() {
  return useMutation({
    async mutationFn(id: string) {
      try {
        await deleteChat({ path: { id } });
      } catch (error) {
        // The chat never reached the server, or another device deleted it.
        if (toApiError(error).code !== 'not_found') throw error;
      }
    },
    onSuccess(_result, id) {
      abortReply(id);
      removeFromOutbox(({ chatId }) => chatId === id);
      queryClient.removeQueries({ queryKey: getChatQuery(id).queryKey });
      queryClient.removeQueries({ queryKey: getMessagesQuery(id).queryKey });
      queryClient.setQueryData(chatListQuery.queryKey, (data) =>
        updatePageItems(data, (chats) => chats.filter((chat) => chat.id !== id)),
      );
      void queryClient.invalidateQueries({ queryKey: chatListQuery.queryKey });
    },
  });
}
