import { RECEIVER_ADDRESS } from '../../../tests/support/api';
import { buildOrder } from '../../../tests/support/buildOrder';
import { filterOrders } from './orderFilter';

const olderOrder = buildOrder();
const newerOrder = buildOrder({
  code: 'UC-270109-0007',
  status: 'customs',
  receiver: { ...RECEIVER_ADDRESS, contact_name: 'Đỗ Quốc Bảo', phone: '+61491570156' },
  created_at: '2027-01-09T05:00:00Z',
});
const orders = [olderOrder, newerOrder];

test('filterOrders returns the newest order first', () => {
  expect(filterOrders(orders, {})).toEqual([newerOrder, olderOrder]);
});

test('filterOrders keeps only the chosen status', () => {
  expect(filterOrders(orders, { status: 'customs' })).toEqual([newerOrder]);
});

test.each([
  'do quoc',
  'Bảo'.normalize('NFD'),
  ' \u200Buc-270109 ',
  '0007',
  '0491 570 156',
  '+61 491',
])('filterOrders finds one order by %j', (searchText) => {
  expect(filterOrders(orders, { searchText })).toEqual([newerOrder]);
});
