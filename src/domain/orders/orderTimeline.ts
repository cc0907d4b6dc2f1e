import type { Order, OrderStatus, StatusEvent } from '@/api/generated';
import { zOrderStatus } from '@/api/generated/zod.gen';

/** The statuses of a delivered order, in sequence. */
export const MILESTONES: readonly OrderStatus[] = zOrderStatus.exclude(['cancelled']).options;

export interface TimelineEntry extends Omit<StatusEvent, 'at'> {
  /** `update` is a price or a note that left the status as it was. */
  kind: 'completed' | 'current' | 'upcoming' | 'cancelled' | 'update';
  /** Absent from an upcoming entry. */
  at?: string;
}

/** Counts the milestones up to and including `status`; 0 for a cancelled order. */
export function countReachedMilestones(status: OrderStatus): number {
  return MILESTONES.indexOf(status) + 1;
}

export function isAwaitingPickup(status: OrderStatus): boolean {
  return MILESTONES.slice(0, MILESTONES.indexOf('picked_up')).includes(status);
}

/** Returns when the order entered its status; a later price or note repeats that status. */
export function getStatusTime({ events, status, created_at: createdAt }: Order): string {
  return events.find((event) => event.status === status)?.at ?? createdAt;
}

/** Returns the note that came with the latest price. */
export function findPriceNote(events: StatusEvent[]): string | undefined {
  return events.filter((event) => event.confirmed_vnd !== undefined).at(-1)?.note;
}

/** Lists `events`, which are oldest first, and then the milestones that are still ahead. */
export function buildTimeline(events: StatusEvent[]): TimelineEntry[] {
  const currentStatus = events.at(-1)?.status ?? 'submitted';

  function getKind({ status }: StatusEvent, index: number): TimelineEntry['kind'] {
    if (status === events[index - 1]?.status) return 'update';
    if (status === 'cancelled') return 'cancelled';
    return status === currentStatus && status !== 'delivered' ? 'current' : 'completed';
  }

  const upcomingStatuses =
    currentStatus === 'cancelled' ? [] : MILESTONES.slice(countReachedMilestones(currentStatus));
  return [
    ...events.map((event, index) => ({ ...event, kind: getKind(event, index) })),
    ...upcomingStatuses.map((status) => ({ status, kind: 'upcoming' as const })),
  ];
}
