import type { Translation } from '../Translation';
import type { auth as source } from '../vi/auth';

export const auth: Translation<typeof source> = {};
