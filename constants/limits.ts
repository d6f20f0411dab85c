/** Text lengths count Unicode code points, unless the constant says otherwise. */
export const MAX_USERNAME_LENGTH = 32;
export const MIN_PASSWORD_LENGTH = 6;
export const MAX_TITLE_LENGTH = 200;
export const MAX_TAG_PATH_LENGTH = 100;
/** In UTF-16 code units, like the limit of the spreadsheet cell that a body must fit. */
export const MAX_BODY_LENGTH = 32_000;
export const MAX_REPEAT_INTERVAL = 99;
export const RECYCLE_BIN_RETENTION_DAYS = 30;
export const PAGE_SIZE = 40;
