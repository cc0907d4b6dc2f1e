import type { Translation } from '../Translation';
import type { paperwork as source } from '../vi/paperwork';

export const paperwork: Translation<typeof source> = {};
