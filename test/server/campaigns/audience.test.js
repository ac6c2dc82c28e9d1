import { addCompletedAppointment, toSalonInstant } from '../../support/appointmentBuilders.js';
import { addSubscriber, addSubscribers } from '../../support/campaignBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
beforeEach(async () => {
  salon = await createTestSalon({ subscriptionStatus: 'active' });
});

async function countRecipients(filter = {}) {
  return (await salon.runCommand('previewAudience', { channel: 'email', filter })).count;
}

function setToday(day) {
  salon.clock.now = toSalonInstant('09:00', day);
}

describe('the audience', () => {
  test('loses a deleted customer', async () => {
    const [customer] = await addSubscribers(salon, 2);

    await salon.runCommand('deleteCustomer', { id: customer.id });

    expect(await countRecipients()).toBe(1);
  });

  test('loses a merged duplicate', async () => {
    const [kept, duplicate] = await addSubscribers(salon, 2);

    await salon.runCommand('mergeCustomers', { keptId: kept.id, duplicateId: duplicate.id });

    expect(await countRecipients()).toBe(1);
  });

  test.each([
    ['2027-03-01', null, 1],
    ['2027-03-02', null, 0],
    ['2027-03-01', '2027-03-01', 1],
    ['2027-03-01', '2027-03-02', 0],
    ['2027-03-02', '2027-03-01', 1],
    ['2027-03-02', '2027-03-02', 0],
  ])(
    'of 10 days’ absence on 11 March has a customer added on %s and last seen on %s %i times',
    async (addedDay, lastVisitDay, expectedCount) => {
      setToday(addedDay);
      const { id } = await addSubscriber(salon);
      await salon.ref.collection('customers').doc(id).update({ lastVisitDay });
      setToday('2027-03-11');

      expect(await countRecipients({ noVisitDays: 10 })).toBe(expectedCount);
    },
  );

  test.each([
    [10, 1],
    [11, 0],
  ])(
    'of a service and %i days’ absence counts %i customer who had it 10 days ago',
    async (noVisitDays, expectedCount) => {
      const [customer] = await addSubscribers(salon, 2);
      const { serviceIds } = await addCompletedAppointment(salon, { customerId: customer.id });
      setToday('2027-03-11');

      expect(await countRecipients({ serviceId: serviceIds[0], noVisitDays })).toBe(expectedCount);
    },
  );
});
