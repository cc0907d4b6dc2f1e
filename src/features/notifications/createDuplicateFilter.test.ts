import { createDuplicateFilter, type Channel } from './createDuplicateFilter';

const MESSAGE = { title: 'UC-270108-0042', body: 'Đã lấy hàng', orderId: '1', isForStaff: false };

test.each<[string, Channel[], boolean[]]>([
  ['drops the push that follows an event', ['stream', 'push'], [true, false]],
  ['drops the event that follows a push', ['push', 'stream'], [true, false]],
  ['passes equal messages on one channel', ['stream', 'stream'], [true, true]],
  ['pairs each copy once', ['stream', 'push', 'push', 'stream'], [true, false, true, false]],
])('%s', (_title, channels, expected) => {
  const isFirstCopy = createDuplicateFilter();
  expect(channels.map((channel) => isFirstCopy(MESSAGE, channel))).toEqual(expected);
});

test('passes the same text for another order', () => {
  const isFirstCopy = createDuplicateFilter();
  isFirstCopy(MESSAGE, 'stream');
  expect(isFirstCopy({ ...MESSAGE, orderId: '2' }, 'push')).toBe(true);
});
