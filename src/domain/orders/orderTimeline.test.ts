import type { OrderStatus, StatusEvent } from '@/api/generated';

import { buildOrder } from '../../../tests/support/buildOrder';
import { buildTimeline, findPriceNote, getStatusTime } from './orderTimeline';

const createEvents = (...statuses: OrderStatus[]): StatusEvent[] =>
  statuses.map((status, index) => ({ status, at: `2027-01-0${index + 1}T05:00:00Z` }));

const describeTimeline = (...statuses: OrderStatus[]) =>
  buildTimeline(createEvents(...statuses)).map(({ kind, status }) => `${kind} ${status}`);

test('buildTimeline omits skipped milestones and lists the remaining ones', () => {
  expect(describeTimeline('submitted', 'in_transit')).toEqual([
    'completed submitted',
    'current in_transit',
    'upcoming customs',
    'upcoming delivered',
  ]);
});

test('buildTimeline marks an event that repeats the status as an update', () => {
  expect(describeTimeline('submitted', 'customs', 'customs')).toEqual([
    'completed submitted',
    'current customs',
    'update customs',
    'upcoming delivered',
  ]);
});

test('buildTimeline lists nothing after a cancellation', () => {
  expect(describeTimeline('submitted', 'cancelled')).toEqual([
    'completed submitted',
    'cancelled cancelled',
  ]);
});

test('buildTimeline completes every entry of a delivered order', () => {
  expect(describeTimeline('submitted', 'delivered')).toEqual([
    'completed submitted',
    'completed delivered',
  ]);
});

test('getStatusTime ignores a note written after the delivery', () => {
  const events = createEvents('submitted', 'delivered', 'delivered');
  expect(getStatusTime(buildOrder({ status: 'delivered', events }))).toBe('2027-01-02T05:00:00Z');
});

test('findPriceNote returns the note of the latest price only', () => {
  const event: StatusEvent = { status: 'confirmed', at: '2027-01-08T05:00:00Z' };
  const actual = findPriceNote([
    { ...event, confirmed_vnd: 900_000, note: 'first price' },
    { ...event, confirmed_vnd: 950_000, note: 'second price' },
    { ...event, note: 'pickup time' },
  ]);
  expect(actual).toBe('second price');
});
