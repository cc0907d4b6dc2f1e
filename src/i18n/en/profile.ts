import type { Translation } from '../Translation';
import type { profile as source } from '../vi/profile';

export const profile: Translation<typeof source> = {};
