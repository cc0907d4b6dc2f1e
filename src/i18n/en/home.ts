import type { Translation } from '../Translation';
import type { home as source } from '../vi/home';

export const home: Translation<typeof source> = {};
