import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';

import type { Message } from '@/api/generated';
import { getScanQuery } from '@/features/scan/scanQueries';

import { getChatQuery, getMessagesQuery } from './chatQueries';
import { removeFromOutbox, useOutbox, type OutboxMessage } from './outbox';
import { requestReply, sendOutboxMessage, useLiveReplies } from './replyStream';

export type FeedItem = Message | OutboxMessage;

interface ChatOptions {
  id: string;
  /** True when the server may not have the chat yet. */
  isNew: boolean;
  scanId?: string;
}

export function useChat({ id, isNew, ...options }: ChatOptions) {
  const messagesQuery = useInfiniteQuery({
    ...getMessagesQuery(id),
    enabled: ({ state }) => !isNew || state.data !== undefined,
  });
  const { data: messages } = messagesQuery;
  const isStored = !isNew || messages !== undefined;
  const { data: chat } = useQuery({ ...getChatQuery(id), enabled: isStored });
  const scanId = chat?.scan_id ?? options.scanId;
  const { data: scan } = useQuery({ ...getScanQuery(scanId ?? ''), enabled: Boolean(scanId) });
  const outboxMessages = useOutbox((state) => state.messages);
  const isReplying = useLiveReplies((replies) => replies[id] !== undefined);

  const items = useMemo<FeedItem[]>(() => {
    const unsentMessages = outboxMessages.filter(
      (message) => message.chatId === id && !includesMessage(messages, message),
    );
    return [...unsentMessages, ...(messages ?? [])];
  }, [id, messages, outboxMessages]);

  // The server can store a message whose acknowledgement never arrives.
  useEffect(() => removeFromOutbox((message) => includesMessage(messages, message)), [messages]);

  // A reply is left streaming without a request after a restart, or by another device.
  const streamingReply = messages?.find(({ status }) => status === 'streaming');
  useEffect(() => {
    if (streamingReply && !isReplying) void requestReply(streamingReply);
  }, [streamingReply, isReplying]);

  function sendMessage(text: string, imagePaths: string[] = []): void {
    const createdAt = new Date().toISOString();
    void sendOutboxMessage({ id: randomUUID(), chatId: id, scanId, text, imagePaths, createdAt });
  }

  const isLoaded = !isStored || messages !== undefined;
  return { title: chat?.title, scan, items, messagesQuery, isLoaded, isReplying, sendMessage };
}

function includesMessage(messages: Message[] | undefined, message: OutboxMessage): boolean {
  return messages?.some(({ id }) => id === message.id) ?? false;
}
