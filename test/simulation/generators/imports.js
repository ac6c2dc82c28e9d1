import { shiftDay } from '../model/calendar.js';
import { generateProductFields } from './catalog.js';
import { pickCustomer } from './customers.js';

function generateCardRow(state, random) {
  const customerId = pickCustomer(state, random)?.id;
  const expiresAt = random.nextBoolean() ? shiftDay(state.today, random.nextInt(-2, 60)) : null;
  const fields = { name: random.nextName('Card'), pricePaid: random.nextAmount(3), expiresAt };
  if (customerId && random.nextBoolean()) {
    const { id: serviceId, name: serviceName } = random.pickRecord(state.services);
    const sessionsLeft = random.nextInt(1, 10);
    return { ...fields, kind: 'course', customerId, serviceId, serviceName, sessions: 10, sessionsLeft };
  }
  const creditValue = random.nextAmount(3);
  const holder = customerId && random.nextBoolean(0.7) ? { customerId } : { code: random.nextName('GIFT') };
  return { ...fields, ...holder, kind: 'prepaid', creditValue, balance: random.nextInt(1, creditValue) };
}

const GENERATE_ROW_BY_KIND = {
  cards: generateCardRow,
  customers: (_state, random) => ({
    name: random.nextName('Customer'),
    debt: random.nextBoolean(0.7) ? random.nextAmount(2) : 0,
  }),
  products(_state, random) {
    const stock = random.pickOne([-2, 0, random.nextQuantity(20)]);
    return { ...generateProductFields(random), stock, stockValue: stock > 0 ? random.nextAmount(3) : 0 };
  },
};

function generateImportStart(_state, random) {
  const kind = random.pickOne(Object.keys(GENERATE_ROW_BY_KIND));
  return { kind, fileName: `${kind}.csv`, rowCount: random.nextInt(1, 3) };
}

function generateRows(state, random) {
  const openImport = random.pickRecord(state.imports, ({ status }) => status === 'importing');
  if (!openImport) return undefined;
  const { id: importId, kind, rowCount } = openImport;
  const generateRow = () => ({
    fingerprint: random.nextName('row'),
    fields: GENERATE_ROW_BY_KIND[kind](state, random),
  });
  return { kind, importId, rows: random.nextArray(rowCount, rowCount, generateRow) };
}

function generateUndo(state, random) {
  const finishedImport = random.pickRecord(state.imports, ({ status }) => status === 'done');
  return finishedImport && { id: finishedImport.id };
}

export const IMPORT_GENERATORS = [
  { name: 'startImport', weight: 2, generate: generateImportStart },
  { name: 'importRows', weight: 10, generate: generateRows },
  { name: 'undoImport', weight: 1, generate: generateUndo },
];
