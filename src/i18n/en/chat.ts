import type { Translation } from '../Translation';
import type { chat as source } from '../vi/chat';

export const chat: Translation<typeof source> = {};
