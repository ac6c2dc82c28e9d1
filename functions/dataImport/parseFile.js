import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { firstBy } from 'remeda';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from '../domain/dataImport/headers.js';
import { MAX_FILE_BYTES, MAX_ROW_COUNT_BY_KIND, MAX_UNPACKED_BYTES } from '../domain/dataImport/limits.js';
import { Refusal } from '../domain/refusal.js';

const DELIMITERS = [',', ';', '\t', '|'];
const UNSUPPORTED_EXTENSION = /\.(xls|ods|numbers|pdf|zip)$/i;
const DETECTION_OPTIONS = {
  // The only accented name may be in the last row.
  maxBytes: MAX_FILE_BYTES,
  // What spreadsheet programs save.
  includeEncodings: [
    ...['utf-8', 'utf-16-le', 'utf-16-be', 'utf-32'],
    ...['cp1250', 'cp1251', 'cp1252', 'cp1253', 'cp1254', 'cp1255', 'cp1256', 'cp1258', 'koi8-r'],
    ...['cp874', 'cp932', 'cp949', 'gb18030', 'big5hkscs'],
  ],
};

function parseDelimitedText(bytes, kind) {
  const text = iconv.decode(bytes, chardet.detect(bytes, DETECTION_OPTIONS).encoding);
  // Title rows mislead a guess from field counts, so the delimiter is the one that yields known headers.
  const scoreDelimiter = (delimiter) =>
    findHeader(kind, Papa.parse(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data).score;
  const delimiter = firstBy(DELIMITERS, [scoreDelimiter, 'desc']);

  // Leaves room for blank rows, while bounding the memory that a file of very short lines takes.
  const maxLineCount = MAX_ROW_COUNT_BY_KIND.customers * 3;
  const { data, errors } = Papa.parse(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    newline: '\n',
    preview: maxLineCount,
  });
  if (data.length >= maxLineCount) throw new Refusal('import_too_many_rows', { limit: MAX_ROW_COUNT_BY_KIND[kind] });
  if (errors.length > 0) throw new Refusal('import_unclosed_quote', { row: errors[0].row + 1 });
  return data;
}

/** Returns the workbook's XML parts as an uncompressed archive, whose size is therefore known to be within the cap. */
function repackWorkbook(bytes) {
  let unpackedBytes = 0;
  function isNeededPart({ name, originalSize }) {
    if (!/\.(xml|rels)$/.test(name)) return false;
    unpackedBytes += originalSize;
    if (unpackedBytes > MAX_UNPACKED_BYTES) throw new Refusal('import_workbook_too_large');
    return true;
  }
  const archive = zipSync(unzipSync(bytes, { filter: isNeededPart }), { level: 0 });
  return Buffer.from(archive.buffer, archive.byteOffset, archive.length);
}

async function parseWorkbook(bytes, kind) {
  const tables = (await readWorkbook(repackWorkbook(bytes))).map((sheet) => sheet.data);
  return firstBy(tables, [(table) => findHeader(kind, table).score, 'desc']);
}

/** Resolves to the rows of cells in a CSV file, or in the workbook's sheet that best fits `kind`. */
export async function parseFile({ fileName, bytes, kind }) {
  if (bytes.length > MAX_FILE_BYTES) throw new Refusal('import_file_too_large');
  if (bytes.length === 0) throw new Refusal('import_file_empty');
  if (UNSUPPORTED_EXTENSION.test(fileName)) throw new Refusal('import_file_unreadable');
  try {
    return /\.xls[xm]$/i.test(fileName) ? await parseWorkbook(bytes, kind) : parseDelimitedText(bytes, kind);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('import_file_unreadable', { cause: error.message });
  }
}
