import type { Translation } from '../Translation';
import type { addresses as source } from '../vi/addresses';

export const addresses: Translation<typeof source> = {};
