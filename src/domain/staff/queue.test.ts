import { buildOrder } from '../../../tests/support/buildOrder';
import { calculateWaitingTime, groupQueue } from './queue';

describe('groupQueue', () => {
  const newOrder = buildOrder({ status: 'submitted' });
  const deliveredOrder = buildOrder({ status: 'delivered' });

  it('puts a heading before the new orders and before the others', () => {
    const expected = ['new', newOrder, 'other', deliveredOrder];
    expect(groupQueue([newOrder, deliveredOrder])).toEqual(expected);
  });

  it('omits the heading of an empty section', () => {
    expect(groupQueue([deliveredOrder])).toEqual(['other', deliveredOrder]);
  });
});

describe('calculateWaitingTime', () => {
  it.each([
    [-5, 1, 'minutes'],
    [59, 59, 'minutes'],
    [60, 1, 'hours'],
    [1439, 23, 'hours'],
    [1440, 1, 'days'],
  ])('reports %d elapsed minutes as %d %s', (elapsedMinutes, count, unit) => {
    const since = '2027-01-08T05:00:00Z';
    const actual = calculateWaitingTime(since, Date.parse(since) + elapsedMinutes * 60_000);
    expect(actual).toEqual({ count, unit });
  });
});
