import { randomUUID } from 'node:crypto';

import { createChat, type Session } from '@/api/generated';

import { callAs } from './api';

/** Starts a chat, and resolves with its id once each question has its reply. */
export async function createChatWith(session: Session, ...questions: string[]): Promise<string> {
  const { client } = callAs(session);
  const { data: chat } = await createChat({ client, body: {} });
  for (const text of questions) {
    await client.instance.post(`/chats/${chat.id}/messages`, { id: randomUUID(), text });
  }
  return chat.id;
}
