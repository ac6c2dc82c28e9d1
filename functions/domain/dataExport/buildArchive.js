import { strToU8, Zip, ZipDeflate } from 'fflate';
import { omit, sumBy } from 'remeda';
import { formatCsv } from '../csv.js';
import { BUSINESS_COLLECTIONS, CUSTOMER_COLLECTIONS } from './collections.js';
import { buildImportableTables, IMPORTABLE_SOURCE_COLLECTIONS } from './importableTables.js';
import { buildRecordTable } from './recordTable.js';

// A larger collection is split over several files, so that only one part is in memory at a time.
const MAX_RECORDS_PER_FILE = 20_000;

/** Compresses each table as it is added. */
function createArchiveWriter() {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  function addTable(path, table) {
    const file = new ZipDeflate(`${path}.csv`);
    zip.add(file);
    file.push(strToU8(formatCsv(table)), true);
  }

  function finishArchive() {
    zip.end();
    const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }

  return { addTable, finishArchive };
}

async function forEachPart(fetchPage, input, handlePart) {
  let part = [];
  let partNumber = 1;
  let cursor = null;
  do {
    const page = await fetchPage({ ...input, cursor });
    part.push(...page.records);
    cursor = page.nextCursor;
    if (part.length >= MAX_RECORDS_PER_FILE || (!cursor && part.length > 0)) {
      handlePart(part, partNumber);
      part = [];
      partNumber += 1;
    }
  } while (cursor);
}

/**
 * Resolves to a zip of CSV files with the whole business, or with one customer's records when `customerId` is given.
 * `fetchPage(input)` runs the `exportRecords` command; `onProgress` receives a fraction.
 */
export async function buildArchive({ business, customerId, fetchPage, onProgress }) {
  const collections = customerId ? CUSTOMER_COLLECTIONS : BUSINESS_COLLECTIONS;
  const archive = createArchiveWriter();
  const importableRecords = Object.fromEntries(IMPORTABLE_SOURCE_COLLECTIONS.map((collection) => [collection, []]));

  for (const [index, collection] of collections.entries()) {
    await forEachPart(fetchPage, { collection, customerId }, (records, partNumber) => {
      archive.addTable(`records/${collection}${partNumber > 1 ? `-${partNumber}` : ''}`, buildRecordTable(records));
      importableRecords[collection]?.push(...records);
    });
    onProgress?.((index + 1) / collections.length);
  }

  if (!customerId) {
    archive.addTable('records/business', buildRecordTable([omit(business, ['trialHolder'])]));
    for (const [kind, table] of Object.entries(buildImportableTables(importableRecords, business.currency))) {
      archive.addTable(kind, table);
    }
  }
  return archive.finishArchive();
}
