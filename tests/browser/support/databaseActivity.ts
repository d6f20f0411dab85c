const IDLE_DURATION_MS = 350;

/** Runs in the page, and counts the requests that SQLite's worker has not answered. */
export function trackDatabaseActivity() {
  const activity = (window.databaseActivity = { pendingCount: 0, lastResponseMs: 0 });
  window.Worker = class extends Worker {
    constructor(...parameters) {
      super(...parameters);
      this.addEventListener("message", () => {
        activity.pendingCount--;
        activity.lastResponseMs = performance.now();
      });
    }

    postMessage(...parameters) {
      activity.pendingCount++;
      super.postMessage(...parameters);
    }
  };
}

/** Waits until a write and the reloads that follow it have reached the screen. */
export function waitForIdleDatabase(page) {
  return page.waitForFunction((idleDurationMs) => {
    const { pendingCount, lastResponseMs } = window.databaseActivity;
    return pendingCount <= 0 && performance.now() - lastResponseMs > idleDurationMs;
  }, IDLE_DURATION_MS);
}
