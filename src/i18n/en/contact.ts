import type { Translation } from '../Translation';
import type { contact as source } from '../vi/contact';

export const contact: Translation<typeof source> = {};
