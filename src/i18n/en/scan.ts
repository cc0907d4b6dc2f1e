import type { Translation } from '../Translation';
import type { scan as source } from '../vi/scan';

export const scan: Translation<typeof source> = {};
