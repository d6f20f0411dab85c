/**
 * Returns a function that runs one job at a time. Of the jobs that arrive during a run, only the
 * last one runs after it. A job must handle its own errors.
 */
export function createCoalescingQueue() {
  let waitingJob: (() => Promise<void>) | null = null;
  let isRunning = false;

  async function runWaitingJobs() {
    isRunning = true;
    while (waitingJob) {
      const runJob = waitingJob;
      waitingJob = null;
      await runJob();
    }
    isRunning = false;
  }

  return function enqueueJob(job: () => Promise<void>): void {
    waitingJob = job;
    if (!isRunning) void runWaitingJobs();
  };
}
