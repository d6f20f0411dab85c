export const BACKUP_SUGGESTION_DAY_COUNT = 30;
export const RESTORE_COPY_RETENTION_DAYS = 30;
/** A backup up to this size is parsed whole, and a larger one record by record. */
export const MAX_WHOLE_PARSE_BYTES = 24 * 1024 * 1024;
