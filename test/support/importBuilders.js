import { readFileSync } from 'node:fs';
import { readImportFile } from '../../functions/dataImport/readImportFile.js';

export const US_BUSINESS = { country: 'US', currency: 'USD' };

export function getSamplePath(fileName) {
  return `test/fixtures/imports/${fileName}`;
}

/** `content` defaults to the sample file called `fileName`. */
export function readFileAs(
  salon,
  { kind, fileName = `${kind}.csv`, content = readFileSync(getSamplePath(fileName)), as = 'owner', ...options },
) {
  const data = { kind, fileName, contentBase64: Buffer.from(content).toString('base64'), ...options };
  return readImportFile(salon.dependencies, { auth: salon.getAuth(as), data });
}

/** Imports a file of at most one chunk, or only its first `rowLimit` rows. Resolves to the stored import. */
export async function importFile(salon, { rowLimit, ...file }) {
  const { kind } = file;
  const { rows } = await readFileAs(salon, file);
  const { id } = await salon.runCommand('startImport', {
    kind,
    fileName: file.fileName ?? `${kind}.csv`,
    rowCount: rows.length,
  });
  await salon.runCommand('importRows', { kind, importId: id, rows: rows.slice(0, rowLimit) });
  return salon.getRecord('imports', id);
}
