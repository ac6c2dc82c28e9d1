import { hash } from 'node:crypto';
import { sortBy } from 'remeda';
import { unpackShard } from '../domain/customers/directory.js';
import { parseNoteCell } from '../domain/dataImport/cells/textCells.js';
import { listControlTotals } from '../domain/dataImport/controlTotals.js';
import { dropExistingRows, GET_IDENTITY_BY_KIND, linkCardRows } from '../domain/dataImport/matchExisting.js';
import { readTable } from '../domain/dataImport/readTable.js';
import { readImportFileSchema } from '../domain/dataImport/schemas.js';
import { assertPermission } from '../domain/permissions.js';
import { parseInput } from '../domain/refusal.js';
import { getDay } from '../domain/time/zonedTime.js';
import { readBusinessSnapshot } from '../pipeline/BusinessStore.js';
import { getStaffClaims, loadMembership } from '../pipeline/loadMembership.js';
import { parseFile } from './parseFile.js';

async function matchExisting(store, kind, rows) {
  const loadCustomers = async () => (await store.query({ collection: 'customerDirectory' })).flatMap(unpackShard);
  if (kind === 'customers') return dropExistingRows(kind, rows, await loadCustomers());
  if (kind === 'cards') {
    return linkCardRows(rows, {
      customers: await loadCustomers(),
      services: await store.query({ collection: 'services' }),
    });
  }
  return dropExistingRows(kind, rows, await store.query({ collection: kind, where: [['active', '==', true]] }));
}

/** A fingerprint identifies a row across files and attempts. Rows with one identity are told apart by their order. */
function addFingerprints(kind, rows) {
  const occurrenceCounts = new Map();
  return rows.map(({ fields }) => {
    const identity = GET_IDENTITY_BY_KIND[kind](fields);
    occurrenceCounts.set(identity, (occurrenceCounts.get(identity) ?? 0) + 1);
    const digest = hash('sha256', [kind, identity, occurrenceCounts.get(identity)].join('\n'));
    return { fingerprint: digest.slice(0, 24), fields };
  });
}

/** Reads an uploaded file and writes nothing. The app sends the returned `rows` to `importRows` in chunks. */
export async function readImportFile({ db, getNow }, { auth, data }) {
  const claims = getStaffClaims(auth);
  const { kind, fileName, contentBase64, columns, answers } = parseInput(readImportFileSchema, data);
  const { business, caller } = await readBusinessSnapshot(db, claims.businessId, (store) =>
    loadMembership(store, claims),
  );
  assertPermission(caller, 'manageBusiness');

  const table = await parseFile({ fileName, bytes: Buffer.from(contentBase64, 'base64'), kind });
  const reading = readTable(table, { kind, business, today: getDay(getNow(), business.timezone), columns, answers });
  const {
    rows,
    problems,
    existingCount = 0,
  } = await readBusinessSnapshot(db, business.id, (store) => matchExisting(store, kind, reading.rows));

  // The cells of a skipped row go back to the app, which offers them as a file to correct.
  const addCells = (problem) =>
    problem.isSkipped
      ? { ...problem, cells: table[problem.row - 1].map((cell) => parseNoteCell(cell ?? '')) }
      : problem;
  return {
    ...reading,
    rows: addFingerprints(kind, rows),
    problems: sortBy([...reading.problems, ...problems], (problem) => problem.row).map(addCells),
    existingCount,
    totals: listControlTotals(kind, rows),
  };
}
