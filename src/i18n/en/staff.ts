import type { Translation } from '../Translation';
import type { staff as source } from '../vi/staff';

export const staff: Translation<typeof source> = {};
