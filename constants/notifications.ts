/** iOS silently drops requests past 64. The margin is for those that are being delivered. */
export const MAX_SCHEDULED_COUNT = 60;
export const SNOOZE_MINUTES = 10;
/** More tasks than this, made ready by one action, share one notification. */
export const MAX_READY_NOTIFICATION_COUNT = 3;
