import { addRecurringEntry } from '../../support/cashBookBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let occurrence;
beforeEach(async () => {
  salon = await createTestSalon();
  const { id, dueDay } = await addRecurringEntry(salon, { dueDay: '2027-02-28', counterparty: 'Landlord' });
  occurrence = { id, dueDay };
});

test('posting a monthly entry records it today', async () => {
  await salon.runCommand('postRecurringEntry', occurrence);

  expect(await salon.listRecords('cashEntries')).toMatchObject([
    { day: '2027-03-01', category: 'Rent', countsAs: 'expense', amount: 9_000_000, counterparty: 'Landlord' },
  ]);
});

test.each(['postRecurringEntry', 'skipRecurringEntry'])('%s advances the due day by a month', async (commandName) => {
  await salon.runCommand(commandName, occurrence);

  expect(await salon.getRecord('recurringEntries', occurrence.id)).toMatchObject({ dueDay: '2027-03-28' });
});

test('a second desk cannot post the same month', async () => {
  await salon.runCommand('postRecurringEntry', occurrence);

  await expect(salon.runCommand('postRecurringEntry', occurrence, { as: 'manager' })).rejects.toMatchObject({
    reason: 'occurrence_already_handled',
  });
});

test('skipping a month posts nothing', async () => {
  await salon.runCommand('skipRecurringEntry', occurrence);

  expect(await salon.listRecords('cashEntries')).toEqual([]);
});

test('deleteRecurringEntry removes the monthly entry', async () => {
  await salon.runCommand('deleteRecurringEntry', { id: occurrence.id });

  expect(await salon.listRecords('recurringEntries')).toEqual([]);
});
