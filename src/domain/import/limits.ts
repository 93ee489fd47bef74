export const MAX_DATA_ROW_COUNT = 10_000;

export const MAX_FILE_SIZE_MB = 10;

export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

/** The header is one of this many leading non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;
