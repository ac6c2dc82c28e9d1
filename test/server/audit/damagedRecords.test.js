import { FieldValue } from 'firebase-admin/firestore';
import { mapValues } from 'remeda';
import { listBookFindings } from '../../support/bookCheck.js';
import { createSalonWithBooks, getRefToCorrupt, listFindings, restoreRecords } from './salonWithBooks.js';

const MISSING = FieldValue.delete();

let salon;
beforeAll(async () => {
  salon = await createSalonWithBooks();
});
afterEach(() => restoreRecords(salon));

async function listDefects(check) {
  return (await listFindings(salon, check)).flatMap((finding) => finding.defect ?? []);
}

test.each`
  check           | collection            | match                      | field             | value
  ${'invoices'}   | ${'invoices'}         | ${{ number: 3 }}           | ${'lines'}        | ${MISSING}
  ${'invoices'}   | ${'invoices'}         | ${{ number: 3 }}           | ${'total'}        | ${'990000'}
  ${'invoices'}   | ${'invoices'}         | ${{ number: 3 }}           | ${'number'}       | ${MISSING}
  ${'invoices'}   | ${'payments'}         | ${{ method: 'card' }}      | ${'amount'}       | ${NaN}
  ${'invoices'}   | ${'revenueEntries'}   | ${{ event: 'void' }}       | ${'lines'}        | ${MISSING}
  ${'invoices'}   | ${'creditNotes'}      | ${{}}                      | ${'number'}       | ${'1'}
  ${'customers'}  | ${'customers'}        | ${{ name: 'Linh Tran' }}   | ${'name'}         | ${MISSING}
  ${'customers'}  | ${'revenueEntries'}   | ${{ event: 'refund' }}     | ${'lines'}        | ${null}
  ${'cards'}      | ${'cards'}            | ${{ kind: 'course' }}      | ${'kind'}         | ${'membership'}
  ${'cards'}      | ${'cards'}            | ${{ kind: 'course' }}      | ${'sessions'}     | ${0}
  ${'cards'}      | ${'cards'}            | ${{ kind: 'prepaid' }}     | ${'pricePaid'}    | ${NaN}
  ${'cards'}      | ${'cardMoves'}        | ${{ cardKind: 'prepaid' }} | ${'delta'}        | ${'1000000'}
  ${'vouchers'}   | ${'vouchers'}         | ${{}}                      | ${'used'}         | ${MISSING}
  ${'stock'}      | ${'products'}         | ${{}}                      | ${'stock'}        | ${NaN}
  ${'stockMoves'} | ${'stockMoves'}       | ${{ event: 'sale' }}       | ${'qty'}          | ${'-2'}
  ${'earnings'}   | ${'commissionTotals'} | ${{}}                      | ${'commission'}   | ${'50000'}
  ${'earnings'}   | ${'commissions'}      | ${{ purpose: 'tip' }}      | ${'day'}          | ${null}
  ${'payrolls'}   | ${'payrolls'}         | ${{}}                      | ${'lines'}        | ${MISSING}
  ${'payrolls'}   | ${'payrolls'}         | ${{}}                      | ${'month'}        | ${'March'}
  ${'payrolls'}   | ${'payrolls'}         | ${{}}                      | ${'cashEntryIds'} | ${MISSING}
  ${'payrolls'}   | ${'payAdjustments'}   | ${{}}                      | ${'amount'}       | ${NaN}
  ${'days'}       | ${'cashEntries'}      | ${{ account: 'terminal' }} | ${'amount'}       | ${'600000'}
  ${'days'}       | ${'debtMoves'}        | ${{ purpose: 'opening' }}  | ${'day'}          | ${'yesterday'}
`('$check names an unreadable $collection $field', async ({ check, collection, match, field, value }) => {
  const ref = await getRefToCorrupt(salon, collection, match);
  await ref.update({ [field]: value });

  expect(await listDefects(check)).toEqual([{ collection, id: ref.id, field, problem: 'unreadable' }]);
});

test.each`
  check           | collection      | match                      | field
  ${'invoices'}   | ${'invoices'}   | ${{ number: 3 }}           | ${'customerId'}
  ${'invoices'}   | ${'invoices'}   | ${{ number: 3 }}           | ${'voucherId'}
  ${'invoices'}   | ${'payments'}   | ${{ method: 'card' }}      | ${'invoiceId'}
  ${'customers'}  | ${'debtMoves'}  | ${{ purpose: 'opening' }}  | ${'customerId'}
  ${'cards'}      | ${'cards'}      | ${{ kind: 'course' }}      | ${'customerId'}
  ${'cards'}      | ${'cardMoves'}  | ${{ cardKind: 'prepaid' }} | ${'cardId'}
  ${'stockMoves'} | ${'stockMoves'} | ${{ event: 'sale' }}       | ${'productId'}
  ${'payrolls'}   | ${'payrolls'}   | ${{}}                      | ${'staffId'}
`('$check names a dangling $collection $field', async ({ check, collection, match, field }) => {
  const ref = await getRefToCorrupt(salon, collection, match);
  await ref.update({ [field]: 'missing-record' });

  expect(await listDefects(check)).toEqual([{ collection, id: ref.id, field, problem: 'dangling' }]);
});

test('a commission of a missing staff member is a finding for its month', async () => {
  await (await getRefToCorrupt(salon, 'commissions', { purpose: 'tip' })).update({ staffId: 'missing-record' });

  expect(await listDefects('earnings')).toMatchObject([{ id: 'missing-record_2027-03', problem: 'dangling' }]);
});

test('a damaged record keeps its label', async () => {
  await (await getRefToCorrupt(salon, 'invoices', { number: 3 })).update({ lines: MISSING });

  expect(await listFindings(salon, 'invoices')).toMatchObject([{ label: 'Invoice 3' }]);
});

test('the other records of a page with a damaged one are still compared', async () => {
  await (await getRefToCorrupt(salon, 'invoices', { number: 3 })).update({ lines: MISSING });
  await (await getRefToCorrupt(salon, 'invoices', { number: 1 })).update({ tip: 7 });

  const labels = (await listFindings(salon, 'invoices')).map((finding) => finding.label);

  expect(labels.sort()).toEqual(['Invoice 1', 'Invoice 3']);
});

describe.each([
  ['every field', []],
  ['every field that no query filters on', ['invoiceId', 'customerId', 'cardId', 'productId', 'staffId', 'day']],
])('with %s of every record damaged', (_description, keptFields) => {
  async function damageRecords(value) {
    const collections = (await salon.ref.listCollections()).filter(({ id }) => id !== 'staff');
    const snapshots = (await Promise.all(collections.map((collection) => collection.get()))).flatMap(
      ({ docs }) => docs,
    );
    salon.corruptedSnapshots.push(...snapshots);
    const damageField = (storedValue, fieldName) => (keptFields.includes(fieldName) ? storedValue : value);
    await Promise.all(snapshots.map((snapshot) => snapshot.ref.update(mapValues(snapshot.data(), damageField))));
  }

  test.each([
    ['removed', MISSING],
    ['null', null],
    ['text', 'a/b'],
    ['NaN', NaN],
    ['a list', [null]],
  ])('every check returns findings that survive JSON when they are %s', async (_valueName, value) => {
    await damageRecords(value);

    const findings = await listBookFindings(salon);

    expect(findings.length).toBeGreaterThan(0);
    expect(JSON.parse(JSON.stringify(findings))).toStrictEqual(findings);
  });
});
