/** The most rows in one import, and so the most tasks in one exported file. */
export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
/** How many rows at the top of a sheet are searched for the header. */
export const HEADER_SEARCH_ROW_COUNT = 50;
export const XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
