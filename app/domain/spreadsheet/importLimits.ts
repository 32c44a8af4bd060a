export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 200;

/** More than this indicates that the space column holds something else. */
export const MAX_NEW_SPACE_COUNT = 200;
