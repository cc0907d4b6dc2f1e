import type { Order } from '@/api/generated';

export type QueueSection = 'new' | 'other';
export type QueueRow = Order | QueueSection;

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Inserts a heading before the submitted orders and before the others, as the server sorts them. */
export function groupQueue(orders: Order[]): QueueRow[] {
  const newOrders = orders.filter(({ status }) => status === 'submitted');
  const otherOrders = orders.filter(({ status }) => status !== 'submitted');
  const buildSection = (section: QueueSection, sectionOrders: Order[]): QueueRow[] =>
    sectionOrders.length > 0 ? [section, ...sectionOrders] : [];
  return [...buildSection('new', newOrders), ...buildSection('other', otherOrders)];
}

/** Rounds down to the largest whole unit. The minimum is 1 minute, also when the clocks differ. */
export function calculateWaitingTime(sinceIso: string, nowMs: number) {
  const minutes = Math.max(1, Math.floor((nowMs - Date.parse(sinceIso)) / MINUTE_MS));
  if (minutes < MINUTES_PER_HOUR) return { unit: 'minutes', count: minutes } as const;
  if (minutes < MINUTES_PER_DAY) {
    return { unit: 'hours', count: Math.floor(minutes / MINUTES_PER_HOUR) } as const;
  }
  return { unit: 'days', count: Math.floor(minutes / MINUTES_PER_DAY) } as const;
}
