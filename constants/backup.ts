export const BACKUP_SUGGESTION_DAY_COUNT = 30;
export const RESTORE_COPY_RETENTION_DAYS = 30;
/** Ten years. A restore refuses an earlier reminder, so an import must not store one. */
export const MAX_REMINDER_LEAD_MINUTES = 10 * 366 * 24 * 60;
/** A backup up to this size is parsed whole, and a larger one record by record. */
export const MAX_WHOLE_PARSE_BYTES = 24 * 1024 * 1024;
