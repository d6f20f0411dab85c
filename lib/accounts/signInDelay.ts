import type { Instant } from "../../types/dates";

const UNDELAYED_ATTEMPT_COUNT = 5;
const FIRST_DELAY_SECONDS = 30;
const MAX_DELAY_SECONDS = 3600;

interface FailedAttempts {
  failedAttemptCount: number;
  lastFailedAt: Instant | null;
}

/** Returns the seconds until the next attempt is allowed. The delay doubles with each failure. */
export function getRemainingDelaySeconds(attempts: FailedAttempts, now: Date): number {
  const { failedAttemptCount, lastFailedAt } = attempts;
  if (!lastFailedAt || failedAttemptCount < UNDELAYED_ATTEMPT_COUNT) return 0;

  const doublingCount = failedAttemptCount - UNDELAYED_ATTEMPT_COUNT;
  const delaySeconds = Math.min(FIRST_DELAY_SECONDS * 2 ** doublingCount, MAX_DELAY_SECONDS);
  // The absolute value keeps a clock that was corrected backwards from locking the account.
  const elapsedSeconds = Math.abs(now.getTime() - Date.parse(lastFailedAt)) / 1000;
  return Math.max(0, Math.ceil(delaySeconds - elapsedSeconds));
}
