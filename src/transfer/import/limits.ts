export const MEGABYTE = 1024 * 1024;

export const MAX_FILE_MEGABYTES = 200;
/** A zip is unpacked into memory. Ten years of a hundred habits come to a few megabytes. */
export const MAX_ZIP_MEGABYTES = 20;
export const MAX_UNPACKED_MEGABYTES = 100;
/** A workbook's cells are held in memory. This is room for about 100,000 rows of six columns. */
export const MAX_WORKBOOK_MEGABYTES = 5;
/** Counts the blank cells between those that hold something, since they are held in memory too. */
export const MAX_WORKBOOK_CELLS = 10_000_000;

export const MAX_ENTRIES = 2_000_000;
export const MAX_LINE_LENGTH = 1_000_000;
export const MAX_TRACKERS = 500;
export const MAX_OPTIONS = 1000;
export const MAX_LISTED_ROWS = 1000;
