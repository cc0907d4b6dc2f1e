import { countCharacters } from '@/domain/text';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_MESSAGE_IMAGES = 3;

/** The text as it is sent. NFC makes a decomposed `ệ` count as one character on the server too. */
export function normalizeMessageText(draft: string): string {
  return draft.normalize('NFC').trim();
}

export function getMessageLength(draft: string): number {
  return countCharacters(normalizeMessageText(draft));
}
