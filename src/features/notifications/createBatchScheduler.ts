/**
 * Merges calls to `schedule` into one run of `task` after `delayMs`. Runs never overlap, and a call
 * during a run causes one more, so the last change is never missed.
 */
export function createBatchScheduler(task: () => Promise<unknown>, delayMs: number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isRequested = false;

  async function runTask() {
    timer = undefined;
    isRequested = false;
    isRunning = true;
    await Promise.allSettled([task()]);
    isRunning = false;
    if (isRequested) schedule();
  }

  function schedule() {
    isRequested = true;
    if (!isRunning) timer ??= setTimeout(runTask, delayMs);
  }

  function cancel() {
    clearTimeout(timer);
    timer = undefined;
    isRequested = false;
  }

  return { schedule, cancel };
}
