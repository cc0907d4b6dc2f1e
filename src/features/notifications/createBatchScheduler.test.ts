import { createBatchScheduler } from './createBatchScheduler';

const DELAY_MS = 400;
const TASK_DURATION_MS = 5_000;

function createSlowScheduler() {
  const task = jest.fn(() => new Promise((resolve) => setTimeout(resolve, TASK_DURATION_MS)));
  return { task, ...createBatchScheduler(task, DELAY_MS) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('runs the task once for a burst of 1,000 calls', async () => {
  const { task, schedule } = createSlowScheduler();
  Array.from({ length: 1_000 }).forEach(schedule);
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(1);
});

test('runs once more, after the task ends, for calls made during it', async () => {
  const { task, schedule } = createSlowScheduler();
  schedule();
  await jest.advanceTimersByTimeAsync(DELAY_MS);
  schedule();
  schedule();

  await jest.advanceTimersByTimeAsync(TASK_DURATION_MS);
  expect(task).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(2);
});

test('cancel drops the scheduled run', async () => {
  const { task, schedule, cancel } = createSlowScheduler();
  schedule();
  cancel();
  await jest.runAllTimersAsync();
  expect(task).not.toHaveBeenCalled();
});
