import { MAX_FILE_BYTES, MAX_UNPACKED_BYTES, MEGABYTE } from './limits.js';

/** The user-facing text for each refusal of a whole file. The app and the preview script share it. */
export const FILE_REFUSAL_MESSAGES = {
  import_file_empty: () => 'This file has no rows.',
  import_file_unreadable: () =>
    'This file could not be read. Save it as CSV or XLSX, without a password, and try again.',
  import_file_too_large: () =>
    `This file is larger than ${MAX_FILE_BYTES / MEGABYTE} MB. Split it, and import each part.`,
  import_workbook_too_large: () =>
    `This workbook unpacks to more than ${MAX_UNPACKED_BYTES / MEGABYTE} MB. Save the sheet you need as CSV.`,
  import_too_many_rows: ({ limit }) =>
    `This file has more than ${limit.toLocaleString('en')} rows. Split it, and import each part.`,
  import_too_many_columns: ({ limit }) =>
    `This file has more than ${limit} columns. Remove those that you do not need.`,
  import_unclosed_quote: ({ row }) => `Row ${row} has a quotation mark that is not closed. Correct it, and try again.`,
};
