import { strFromU8, unzipSync } from 'fflate';
import { fromKeys, sumBy } from 'remeda';
import { buildArchive } from '../../../functions/domain/dataExport/buildArchive.js';
import { IMPORT_KINDS } from '../../../functions/domain/dataImport/limits.js';
import { addCourseTemplate, addPrepaidTemplate, addService } from '../../support/catalogBuilders.js';
import { importFile, US_BUSINESS } from '../../support/importBuilders.js';
import { addProduct } from '../../support/inventoryBuilders.js';
import { checkOut, createProductLine, createServiceLine, sellCard } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

const FORMULA_NAME = '=HYPERLINK("x") & <Co>';
const SUMMED_FIELDS = {
  customerAccounts: ['debt'],
  services: ['price', 'durationMin', 'commissionValue'],
  products: ['price', 'stock', 'stockValue'],
  cards: ['sessionsLeft', 'balance', 'unusedValue'],
};

let salon;
let customerId;

beforeAll(async () => {
  salon = await createTestSalon(US_BUSINESS);
  ({ id: customerId } = await salon.runCommand('saveCustomer', {
    name: FORMULA_NAME,
    phone: '2025550141',
    birthday: '--02-29',
  }));
  await salon.runCommand('saveCustomer', { name: 'Owen Shaw' });
  await salon.runCommand('saveChart', { customerId, allergies: 'Latex' }, { as: 'doctor' });
  const service = await addService(salon, { price: 9000, commissionType: 'percent', commissionValue: 12 });
  const product = await addProduct(salon, { kind: 'retail', price: 1999, cost: 733, stock: 7.5 });
  const course = await sellCard(salon, await addCourseTemplate(salon, { serviceId: service.id }), customerId);
  await sellCard(salon, await addPrepaidTemplate(salon, { gift: true }));
  await checkOut(salon, {
    customerId,
    lines: [createServiceLine(service, { courseCardId: course.id }), createProductLine(product)],
    payments: [],
  });
  // Every export below runs after the trial has ended.
  salon.clock.now = (await salon.getBusiness()).trialEndsAt;
});

async function exportFiles(options) {
  const fetchPage = (input) => salon.runCommand('exportRecords', input);
  return unzipSync(await buildArchive({ business: await salon.getBusiness(), fetchPage, ...options }));
}

function sumTotals(anySalon) {
  return Promise.all(
    Object.entries(SUMMED_FIELDS).map(async ([collection, fieldNames]) => {
      const records = await anySalon.listRecords(collection);
      return fromKeys(fieldNames, (fieldName) => sumBy(records, (record) => record[fieldName] ?? 0));
    }),
  );
}

describe('an export imported into a new business', () => {
  let newSalon;
  beforeAll(async () => {
    newSalon = await createTestSalon(US_BUSINESS);
    const files = await exportFiles();
    for (const kind of IMPORT_KINDS) await importFile(newSalon, { kind, content: files[`${kind}.csv`] });
  });

  test('has the same totals', async () => {
    expect(await sumTotals(newSalon)).toEqual(await sumTotals(salon));
  });

  test('has the same customers', async () => {
    expect(await newSalon.listRecords('customers', { orderBy: [['name']] })).toMatchObject([
      { name: FORMULA_NAME, phone: '+12025550141', birthday: '--02-29' },
      { name: 'Owen Shaw' },
    ]);
  });
});

test.each(['customers.csv', 'records/customers.csv'])('a name that starts with = stays text in %s', async (path) => {
  expect(strFromU8((await exportFiles())[path])).toContain(`"'=HYPERLINK`);
});

test('the archive has a file for every collection except the server’s own', async () => {
  const files = await exportFiles();

  const collections = (await salon.ref.listCollections()).map((collectionRef) => collectionRef.id);
  expect(collections.filter((collection) => !files[`records/${collection}.csv`])).toEqual([
    'campaignContacts',
    'commandKeys',
    'counters',
    'customerDirectory',
    'totals',
  ]);
});

test('one customer’s export has their chart', async () => {
  expect(strFromU8((await exportFiles({ customerId }))['records/charts.csv'])).toContain('Latex');
});

test('one customer’s export names nobody else', async () => {
  const texts = Object.values(await exportFiles({ customerId })).map((bytes) => strFromU8(bytes));

  expect(texts.join()).not.toContain('Owen Shaw');
});

test('exporting a chart is logged', async () => {
  await exportFiles({ customerId });

  expect(await salon.listRecords('chartAccessLog')).toMatchObject([{ purpose: 'export', customerIds: [customerId] }]);
});

test('a manager cannot export', async () => {
  await expect(salon.runCommand('exportRecords', { collection: 'charts' }, { as: 'manager' })).rejects.toMatchObject({
    reason: 'permission_denied',
  });
});
