import { ApiError } from '@/api/ApiError';
import { readEventStream } from '@/api/eventStream';

import { subscribeToLiveEvents } from './liveEvents';

jest.mock('@/api/eventStream');

const readStream = jest.mocked(readEventStream);

/** Returns the delays between the next `count` connection attempts. */
async function measureReconnectDelays(count: number): Promise<number[]> {
  const delays = [];
  await jest.advanceTimersByTimeAsync(0);
  while (delays.length < count) {
    const startTime = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delays.push(Date.now() - startTime);
  }
  return delays;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  readStream.mockReset().mockRejectedValue(new ApiError('interrupted'));
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

test('doubles the reconnect delay up to its limit', async () => {
  subscribeToLiveEvents(jest.fn());
  const expected = [500, 1_000, 2_000, 4_000, 8_000, 15_000, 15_000];
  expect(await measureReconnectDelays(expected.length)).toEqual(expected);
});

test('returns to the shortest delay after a connection that worked', async () => {
  subscribeToLiveEvents(jest.fn());
  await measureReconnectDelays(3);
  readStream.mockImplementationOnce(async ({ onEvent }) => {
    onEvent({ type: 'ready', data: {} });
    throw new ApiError('interrupted');
  });
  expect(await measureReconnectDelays(2)).toEqual([4_000, 500]);
});

test('does not reconnect after unsubscribing', async () => {
  const unsubscribe = subscribeToLiveEvents(jest.fn());
  await jest.advanceTimersByTimeAsync(0);
  unsubscribe();
  await jest.runAllTimersAsync();
  expect(readStream).toHaveBeenCalledTimes(1);
});
