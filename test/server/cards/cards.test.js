import { expireCards } from '../../../functions/jobs/expireCards.js';
import { addPrepaidTemplate } from '../../support/catalogBuilders.js';
import { addImportedCard } from '../../support/invoiceBuilders.js';
import { sellCard } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

const LAST_SECOND_OF_MARCH = Date.parse('2027-03-31T16:59:59Z');
const FIRST_SECOND_OF_APRIL = Date.parse('2027-03-31T17:00:00Z');

let salon;
let customerId;
let card;
beforeEach(async () => {
  salon = await createTestSalon({ trialEndsAt: Date.parse('2028-01-01') });
  ({ id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh Tran' }));
  card = await sellCard(salon, await addPrepaidTemplate(salon, { validDays: 30 }), customerId);
});

const getCard = (id = card.id) => salon.getRecord('cards', id);
const listMoves = (purpose) => salon.listRecords('cardMoves', { where: [['purpose', '==', purpose]] });

async function runExpiryStep(now) {
  salon.clock.now = now;
  await expireCards(salon.dependencies, await salon.getBusiness());
}

describe('expireCards', () => {
  test('keeps a card active through its last day', async () => {
    await runExpiryStep(LAST_SECOND_OF_MARCH);

    expect(await getCard()).toMatchObject({ status: 'active' });
  });

  test('expires a card once its last day has ended in the business time zone', async () => {
    await runExpiryStep(FIRST_SECOND_OF_APRIL);

    expect(await getCard()).toMatchObject({ status: 'expired', balance: 1_000_000 });
  });

  test('skips a card without an expiry', async () => {
    const importedId = await addImportedCard(salon, { customerId, balance: 500 });

    await runExpiryStep(FIRST_SECOND_OF_APRIL);

    expect(await getCard(importedId)).toMatchObject({ status: 'active' });
  });
});

describe('extendCard', () => {
  const extendCard = (expiresAt, id = card.id) => salon.runCommand('extendCard', { id, expiresAt });

  test('reactivates an expired card', async () => {
    await runExpiryStep(FIRST_SECOND_OF_APRIL);

    await extendCard('2027-04-30');

    expect(await getCard()).toMatchObject({ status: 'active', expiresAt: '2027-04-30' });
  });

  test('records both dates in the history', async () => {
    await extendCard('2027-04-30');

    expect(await listMoves('extend')).toMatchObject([{ fromExpiresAt: '2027-03-31', toExpiresAt: '2027-04-30' }]);
  });

  test('refuses a date that is not later than the current expiry', async () => {
    await expect(extendCard('2027-03-31')).rejects.toMatchObject({ reason: 'expiry_too_early' });
  });

  test('refuses a card without an expiry', async () => {
    const importedId = await addImportedCard(salon, { customerId, balance: 500 });

    await expect(extendCard('2027-04-30', importedId)).rejects.toMatchObject({ reason: 'card_never_expires' });
  });
});

describe('transferCard', () => {
  test('changes the holder and records both customers', async () => {
    const recipient = await salon.runCommand('saveCustomer', { name: 'Eva Novak' });

    await salon.runCommand('transferCard', { id: card.id, customerId: recipient.id });

    expect(await getCard()).toMatchObject({ customerId: recipient.id, balance: 1_000_000 });
    expect(await listMoves('transfer')).toMatchObject([{ fromCustomerId: customerId, toCustomerId: recipient.id }]);
  });

  test('refuses the current holder', async () => {
    await expect(salon.runCommand('transferCard', { id: card.id, customerId })).rejects.toMatchObject({
      reason: 'card_holder_unchanged',
    });
  });

  test('refuses a gift voucher', async () => {
    const gift = await sellCard(salon, await addPrepaidTemplate(salon, { gift: true }));

    await expect(salon.runCommand('transferCard', { id: gift.id, customerId })).rejects.toMatchObject({
      reason: 'card_is_gift',
    });
  });
});

describe('cancelCard', () => {
  test('empties an imported card', async () => {
    const id = await addImportedCard(salon, { customerId, balance: 500 });

    await salon.runCommand('cancelCard', { id, reason: 'Listed twice' });

    expect(await getCard(id)).toMatchObject({ status: 'cancelled', balance: 0, unusedValue: 0 });
  });

  test('refuses a card that has a sale', async () => {
    await expect(salon.runCommand('cancelCard', { id: card.id, reason: 'Lost' })).rejects.toMatchObject({
      reason: 'card_has_sale',
    });
  });
});
