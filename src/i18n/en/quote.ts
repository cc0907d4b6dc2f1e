import type { Translation } from '../Translation';
import type { quote as source } from '../vi/quote';

export const quote: Translation<typeof source> = {};
