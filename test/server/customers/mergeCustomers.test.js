import { BUSINESS_COLLECTIONS } from '../../../functions/domain/dataExport/collections.js';
import { addCompletedAppointment } from '../../support/appointmentBuilders.js';
import { addPrepaidTemplate, addService } from '../../support/catalogBuilders.js';
import { checkOut, createServiceLine, sellCard } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let keptId;
let duplicateId;

async function addCustomerWithHistory({ allergies, ...fields }, service) {
  const { id: customerId } = await salon.runCommand('saveCustomer', fields);
  const visit = await addCompletedAppointment(salon, { customerId, serviceIds: [service.id], override: true });
  await checkOut(salon, { customerId, lines: [createServiceLine(service, { appointmentId: visit.id })], payments: [] });
  await sellCard(salon, await addPrepaidTemplate(salon), customerId);
  await salon.runCommand('saveChart', { customerId, allergies }, { as: 'doctor' });
  return customerId;
}

beforeAll(async () => {
  salon = await createTestSalon();
  const service = await addService(salon, { price: 300_000 });
  keptId = await addCustomerWithHistory({ name: 'Linh Tran', phone: '0912345678', allergies: 'Latex' }, service);
  duplicateId = await addCustomerWithHistory(
    { name: 'Tran Linh', phone: '0912345679', email: 'linh@example.com', allergies: 'Almond' },
    service,
  );
  await salon.runCommand('mergeCustomers', { keptId, duplicateId });
});

test('the kept customer gains the duplicate’s details and visits', async () => {
  expect(await salon.getRecord('customers', keptId)).toMatchObject({
    name: 'Linh Tran',
    phone: '+84912345678',
    email: 'linh@example.com',
    notes: 'Other phone: +84912345679',
    visitCount: 2,
  });
});

test('the kept customer owes both debts', async () => {
  expect(await salon.listRecords('customerAccounts')).toMatchObject([{ id: keptId, debt: 600_000 }]);
});

test('the kept chart has the text of both', async () => {
  expect(await salon.listRecords('charts')).toMatchObject([{ id: keptId, allergies: 'Latex\nAlmond' }]);
});

test('only the duplicate’s own anonymized record still has its id', async () => {
  const records = await Promise.all(BUSINESS_COLLECTIONS.map((collection) => salon.listRecords(collection)));

  expect(records.flat().filter((record) => JSON.stringify(record).includes(duplicateId))).toMatchObject([
    { id: duplicateId, name: 'Deleted customer', mergedIntoId: keptId },
  ]);
});

test('a merged customer cannot be merged again', async () => {
  await expect(salon.runCommand('mergeCustomers', { keptId, duplicateId })).rejects.toMatchObject({
    reason: 'not_found',
  });
});
