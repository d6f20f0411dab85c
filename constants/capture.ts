/** The most tasks that one paste or one photo creates. */
export const MAX_CAPTURE_LINE_COUNT = 100;
/** In UTF-16 code units. A longer text cannot be a title, and is not parsed. */
export const MAX_PARSED_TEXT_LENGTH = 1000;
