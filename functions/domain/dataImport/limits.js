export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 10 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 40 * MEGABYTE;
export const MAX_COLUMN_COUNT = 200;

/** Services and products have a lower limit, because every device loads the whole catalog. */
export const MAX_ROW_COUNT_BY_KIND = { customers: 50_000, services: 2000, products: 5000, cards: 50_000 };
export const IMPORT_KINDS = Object.keys(MAX_ROW_COUNT_BY_KIND);

/** The number of rows that one `importRows` transaction writes. */
export const IMPORT_CHUNK_SIZE = 500;
