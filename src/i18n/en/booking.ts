import type { Translation } from '../Translation';
import type { booking as source } from '../vi/booking';

export const booking: Translation<typeof source> = {};
