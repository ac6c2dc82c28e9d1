import { addCashEntry, addRecurringEntry } from '../../support/cashBookBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
beforeEach(async () => {
  salon = await createTestSalon();
});

function saveCategory(fields, options) {
  return salon.runCommand('saveCashCategory', { countsAs: 'expense', ...fields }, options);
}

describe('saveCashCategory', () => {
  test('decides how later entries count', async () => {
    await saveCategory({ name: 'Loan', countsAs: 'neither' });

    expect(await addCashEntry(salon, { type: 'revenue', category: 'Loan' })).toMatchObject({ countsAs: 'neither' });
  });

  test('renames the category of monthly entries', async () => {
    const { id } = await addRecurringEntry(salon, { category: 'Rent' });

    await saveCategory({ id: 'rent', name: 'Lease' });

    expect(await salon.getRecord('recurringEntries', id)).toMatchObject({ category: 'Lease' });
  });

  test('refuses a name that another category has', async () => {
    await expect(saveCategory({ name: 'laundry' })).rejects.toMatchObject({ reason: 'category_name_taken' });
  });

  test('refuses to edit a system category', async () => {
    await expect(saveCategory({ id: 'salary', name: 'Wages' })).rejects.toMatchObject({ reason: 'not_found' });
  });

  test('refuses a manager', async () => {
    await expect(saveCategory({ name: 'Flowers' }, { as: 'manager' })).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });
});
