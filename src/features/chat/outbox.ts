import { z } from 'zod';

import { createUserStore } from '@/features/session/createUserStore';

const outboxMessageSchema = z.object({
  id: z.string(),
  chatId: z.string(),
  scanId: z.string().optional(),
  text: z.string(),
  imagePaths: z.array(z.string()),
  createdAt: z.string(),
  /** Why the last attempt failed. */
  errorCode: z.string().optional(),
});

export type OutboxMessage = z.infer<typeof outboxMessageSchema>;

/** The user's messages that the server has not acknowledged, newest first. They survive a restart. */
export const useOutbox = createUserStore<{ messages: OutboxMessage[] }>(
  { messages: [] },
  { name: 'chat-outbox', schema: z.object({ messages: z.array(outboxMessageSchema) }) },
);

export function saveToOutbox(message: OutboxMessage): void {
  useOutbox.setState(({ messages }) => ({
    messages: [message, ...messages.filter(({ id }) => id !== message.id)],
  }));
}

export function removeFromOutbox(shouldRemove: (message: OutboxMessage) => boolean): void {
  const { messages } = useOutbox.getState();
  if (messages.some(shouldRemove)) {
    useOutbox.setState({ messages: messages.filter((message) => !shouldRemove(message)) });
  }
}

/** Records a failed attempt. It has no effect once the server has acknowledged the message. */
export function markUnsent(id: string, errorCode: string): void {
  useOutbox.setState(({ messages }) => ({
    messages: messages.map((message) => (message.id === id ? { ...message, errorCode } : message)),
  }));
}
