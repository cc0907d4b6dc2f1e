import type { Translation } from '../Translation';
import type { orders as source } from '../vi/orders';

export const orders: Translation<typeof source> = {};
