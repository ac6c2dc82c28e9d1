import { IMPORT_CHUNK_SIZE, MAX_FILE_BYTES } from '@bluebell/functions/domain/dataImport/limits';
import { Refusal } from '@bluebell/functions/domain/refusal';
import { chunk } from 'remeda';
import { callFunction, sendCommand } from './callables';
import { pickFile } from './filePicking';

const BULK_OPTIONS = { timeoutMs: 120_000 };

/** Resolves to `{ fileName, contentBase64 }`, or null when the user cancels. */
export async function pickImportFile() {
  const file = await pickFile();
  if (!file) return null;
  if (file.size > MAX_FILE_BYTES) throw new Refusal('import_file_too_large');
  return { fileName: file.name, contentBase64: await file.readBase64() };
}

export function readImportFile(input) {
  return callFunction('readImportFile', input, BULK_OPTIONS);
}

/** Resolves to the number of records created. Rows that an earlier attempt created are skipped. */
export async function importRows({ kind, fileName, rows, onProgress }) {
  const { id: importId } = await sendCommand('startImport', { kind, fileName, rowCount: rows.length });
  const chunks = chunk(rows, IMPORT_CHUNK_SIZE);
  let result;
  for (const [index, chunkRows] of chunks.entries()) {
    result = await sendCommand('importRows', { kind, importId, rows: chunkRows }, BULK_OPTIONS);
    onProgress((index + 1) / chunks.length);
  }
  return result.importedCount;
}

export async function undoImport(id) {
  let result;
  do {
    result = await sendCommand('undoImport', { id }, BULK_OPTIONS);
  } while (!result.isDone);
}
