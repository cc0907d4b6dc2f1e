import type { Translation } from '../Translation';
import type { notifications as source } from '../vi/notifications';

export const notifications: Translation<typeof source> = {};
