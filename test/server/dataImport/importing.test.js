import { addDraft, runCampaign } from '../../support/campaignBuilders.js';
import { importFile, readFileAs, US_BUSINESS } from '../../support/importBuilders.js';
import { checkOut, createProductLine, createServiceLine } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

const DEBTORS = { kind: 'customers', content: 'Name,Phone,Debt\nMia Ortega,2025550141,40\nSean Hara,2025550142,25' };

let salon;
beforeEach(async () => {
  salon = await createTestSalon(US_BUSINESS);
});

async function findByName(collection, name) {
  const [record] = await salon.listRecords(collection, { where: [['name', '==', name]] });
  return record;
}

async function getTotalDebt() {
  return (await salon.getRecord('totals', 'balances')).debt;
}

async function importCards() {
  await importFile(salon, DEBTORS);
  await importFile(salon, { kind: 'services' });
  return importFile(salon, { kind: 'cards' });
}

describe('opening balances', () => {
  test('move neither revenue nor the cash book', async () => {
    await importCards();
    await importFile(salon, { kind: 'products' });

    expect(await salon.listRecords('dayTotals')).toEqual([
      { id: '2027-03-01', day: '2027-03-01', debt: { opening: 6500 } },
    ]);
  });

  test('an imported debt is collected like any other', async () => {
    await importFile(salon, DEBTORS);
    const { id: customerId } = await findByName('customers', 'Mia Ortega');

    await salon.runCommand('collectDebt', { customerId, method: 'cash', amount: 4000 });

    expect(await salon.getRecord('invoices', customerId)).toMatchObject({ number: null, status: 'paid', debt: 0 });
  });

  test('an imported course pays for a session', async () => {
    await importCards();
    const [card, service] = await Promise.all([findByName('cards', 'Thai x8'), findByName('services', 'Thai massage')]);

    await checkOut(salon, {
      customerId: card.customerId,
      lines: [createServiceLine(service, { courseCardId: card.id })],
    });

    expect(await salon.getRecord('cards', card.id)).toMatchObject({ sessionsLeft: 4 });
  });

  test('imported stock is valued at its cost', async () => {
    await importFile(salon, { kind: 'products' });

    expect(await findByName('products', 'Rose toner')).toMatchObject({ stock: 12, stockValue: 10_020 });
  });
});

describe('linking cards', () => {
  test('reports a phone that no customer has', async () => {
    await importCards();

    expect((await readFileAs(salon, { kind: 'cards' })).problems).toMatchObject([
      { row: 4, message: 'No customer has the phone +12025550198' },
    ]);
  });

  test('reports a phone that two customers have', async () => {
    await importFile(salon, { kind: 'customers', content: 'Name,Phone\nMia,2025550141\nLeo,2025550141' });

    const { problems } = await readFileAs(salon, { kind: 'cards', content: 'Phone,Balance\n2025550141,50' });

    expect(problems).toMatchObject([{ row: 2, message: '2 customers have the phone +12025550141' }]);
  });
});

describe('repeating an import', () => {
  test('finds every customer already there', async () => {
    await importFile(salon, DEBTORS);

    expect(await readFileAs(salon, DEBTORS)).toMatchObject({ rows: [], problems: [], existingCount: 2 });
  });

  test('skips a customer who was renamed since', async () => {
    await importFile(salon, DEBTORS);
    await salon.runCommand('saveCustomer', { id: (await findByName('customers', 'Mia Ortega')).id, name: 'Mia Lund' });

    expect(await importFile(salon, DEBTORS)).toMatchObject({ importedCount: 0 });
  });

  test('adds no card twice', async () => {
    await importCards();

    await importFile(salon, { kind: 'cards' });

    expect(await salon.listRecords('cards')).toHaveLength(2);
  });

  test('after an interruption adds only the remaining rows', async () => {
    await importFile(salon, { ...DEBTORS, rowLimit: 1 });

    await importFile(salon, DEBTORS);

    expect(await getTotalDebt()).toBe(6500);
  });
});

describe('undoImport', () => {
  test('removes the customers and their debts', async () => {
    const { id } = await importFile(salon, DEBTORS);

    await salon.runCommand('undoImport', { id });

    expect(await findByName('customers', 'Mia Ortega')).toBeUndefined();
    expect(await getTotalDebt()).toBe(0);
  });

  test('keeps and lists a customer who has paid since', async () => {
    const { id } = await importFile(salon, DEBTORS);
    const { id: customerId } = await findByName('customers', 'Mia Ortega');
    await salon.runCommand('collectDebt', { customerId, method: 'cash', amount: 1000 });

    await salon.runCommand('undoImport', { id });

    expect(await salon.getRecord('imports', id)).toMatchObject({
      status: 'undone',
      removedCount: 1,
      keptIds: [customerId],
    });
  });

  test('keeps a product that was sold since', async () => {
    const { id } = await importFile(salon, { kind: 'products' });
    await checkOut(salon, { lines: [createProductLine(await findByName('products', 'Rose toner'))] });

    await salon.runCommand('undoImport', { id });

    expect(await findByName('products', 'Rose toner')).toMatchObject({ active: true, stock: 11 });
  });

  test('keeps a customer who was sent a campaign since', async () => {
    const content = 'Name,E-mail,Newsletter\nMia Ortega,mia@example.com,Yes';
    const { id } = await importFile(salon, { kind: 'customers', content });
    await salon.runCommand('saveBusiness', { address: '1 Elm Street' });
    await runCampaign(salon, await addDraft(salon));

    await salon.runCommand('undoImport', { id });

    expect(await salon.getRecord('imports', id)).toMatchObject({ removedCount: 0, keptCount: 1 });
  });

  test('lets a product that was deleted since be imported again', async () => {
    const file = { kind: 'products', content: 'Name,Price\nRose toner,12' };
    const { id } = await importFile(salon, file);
    await salon.runCommand('removeProduct', { id: (await findByName('products', 'Rose toner')).id });

    await salon.runCommand('undoImport', { id });

    expect(await importFile(salon, file)).toMatchObject({ importedCount: 1 });
  });

  test('empties and archives an unused product', async () => {
    const { id } = await importFile(salon, { kind: 'products' });

    await salon.runCommand('undoImport', { id });

    expect(await findByName('products', 'Rose toner')).toMatchObject({ active: false, stock: 0, stockValue: 0 });
  });

  test('keeps a service that an imported course is for', async () => {
    await importCards();
    const [{ id }] = await salon.listRecords('imports', { where: [['kind', '==', 'services']] });

    await salon.runCommand('undoImport', { id });

    expect(await salon.listRecords('services', { where: [['active', '==', true]] })).toMatchObject([
      { name: 'Thai massage' },
    ]);
  });

  test('cancels unused cards', async () => {
    const { id } = await importCards();

    await salon.runCommand('undoImport', { id });

    expect(await salon.listRecords('cards')).toMatchObject([{ status: 'cancelled' }, { status: 'cancelled' }]);
  });

  test('lets the same file be imported again', async () => {
    const { id } = await importFile(salon, DEBTORS);
    await salon.runCommand('undoImport', { id });

    expect(await importFile(salon, DEBTORS)).toMatchObject({ importedCount: 2 });
  });
});

test('a manager cannot read a file', async () => {
  await expect(readFileAs(salon, { ...DEBTORS, as: 'manager' })).rejects.toMatchObject({ reason: 'permission_denied' });
});

describe('gift codes', () => {
  test('customers’ own cards are all imported when they share a code', async () => {
    await importFile(salon, DEBTORS);
    const content = 'Phone,Balance,Voucher code\n2025550141,50,SUMMER\n2025550142,70,SUMMER';

    await importFile(salon, { kind: 'cards', content });

    expect(await salon.listRecords('cards')).toMatchObject([{ code: null }, { code: null }]);
  });

  test('a repeated gift code is reported', async () => {
    const { problems } = await readFileAs(salon, { kind: 'cards', content: 'Gift code,Balance\nAB12,50\nab-12,70' });

    expect(problems).toMatchObject([{ row: 3, message: 'An earlier row has the gift code AB12', isSkipped: true }]);
  });

  test('a course with only a gift code is reported', async () => {
    const content = 'Gift code,Service,Sessions left\nAB12,Facial,3';

    const { problems } = await readFileAs(salon, { kind: 'cards', content });

    expect(problems).toMatchObject([{ row: 2, message: 'A course needs the customer’s phone or name' }]);
  });
});
