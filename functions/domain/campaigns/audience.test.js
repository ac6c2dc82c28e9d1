import fc from 'fast-check';
import { CUSTOMER_DEFAULTS } from '../customers/customerRecord.js';
import { createCustomerFilter, matchesCardConditions, selectRecipients, summarizeAudience } from './audience.js';

const business = { timezone: 'Asia/Ho_Chi_Minh', country: 'VN', subscriptionStatus: 'active' };
const emailFacts = { channel: 'email', business, now: 0 };

function isMatch(filter, customerFields, today = '2027-03-02') {
  const customer = { ...CUSTOMER_DEFAULTS, id: 'c1', createdAt: 0, ...customerFields };
  return createCustomerFilter(filter, { business, today, cardHolderIds: new Set(['holder']) })(customer);
}

describe('createCustomerFilter', () => {
  test.each([
    ['anyone for an empty filter', {}, {}],
    ['a birthday in this month', { birthdayThisMonth: true }, { birthMonth: 3 }],
    ['a last visit exactly 60 days ago', { noVisitDays: 60 }, { lastVisitDay: '2027-01-01' }],
    ['a customer who was added long ago and never visited', { noVisitDays: 60 }, {}],
    ['a customer who had the service', { serviceId: 'facial' }, { serviceIds: ['cut', 'facial'] }],
    ['a card holder', { hasActiveCard: true }, { id: 'holder' }],
  ])('includes %s', (_name, filter, customer) => {
    expect(isMatch(filter, customer)).toBe(true);
  });

  test.each([
    ['a birthday in another month', { birthdayThisMonth: true }, { birthMonth: 4 }],
    ['a last visit 59 days ago', { noVisitDays: 60 }, { lastVisitDay: '2027-01-02' }],
    ['a new customer who has not visited yet', { noVisitDays: 60 }, { createdAt: Date.UTC(2027, 1, 20) }],
    ['a customer who had other services', { serviceId: 'facial' }, { serviceIds: ['cut'] }],
    ['a customer without a card', { cardEndingDays: 30 }, {}],
    ['a customer who meets one of two conditions', { birthdayThisMonth: true, hasActiveCard: true }, { birthMonth: 3 }],
  ])('excludes %s', (_name, filter, customer) => {
    expect(isMatch(filter, customer)).toBe(false);
  });
});

describe('matchesCardConditions', () => {
  test.each([
    [{ hasActiveCard: true }, null, true],
    [{ hasActiveCard: true }, '2027-02-28', false],
    [{ cardEndingDays: 30 }, '2027-03-01', true],
    [{ cardEndingDays: 30 }, '2027-03-31', true],
    [{ cardEndingDays: 30 }, '2027-04-01', false],
    [{ cardEndingDays: 30 }, null, false],
  ])('for %j and a card that ends on %s returns %s on 1 March', (filter, expiresAt, expected) => {
    const card = { kind: 'course', status: 'active', sessionsLeft: 1, expiresAt };

    expect(matchesCardConditions(card, { filter, today: '2027-03-01' })).toBe(expected);
  });
});

describe('selectRecipients', () => {
  const customersArbitrary = fc
    .array(fc.record({ marketingOptIn: fc.boolean(), email: fc.constantFrom(null, 'a@example.com', 'b@example.com') }))
    .map((customers) => customers.map((customer, index) => ({ ...customer, id: index })));

  function assertForCustomers(check) {
    fc.assert(
      fc.property(customersArbitrary, (customers) => check(customers, selectRecipients(customers, emailFacts))),
      { seed: 1 },
    );
  }

  test('accounts for each customer once', () => {
    assertForCustomers((customers, { recipients, excludedIdsByReason }) => {
      const ids = [...recipients.map(({ id }) => id), ...Object.values(excludedIdsByReason).flat()];
      expect(ids.sort()).toEqual(customers.map(({ id }) => id).sort());
    });
  });

  test('selects each consenting address once', () => {
    assertForCustomers((customers, { recipients }) => {
      const addresses = customers
        .filter((customer) => customer.marketingOptIn && customer.email)
        .map(({ email }) => email);
      expect(recipients.map(({ email }) => email)).toEqual([...new Set(addresses)]);
    });
  });
});

test('summarizeAudience returns the longest full name and the longest first name', () => {
  const recipients = ['Al Lee', 'Maximiliane Ito', 'Jo van der Westhuizen'].map((name) => ({ name }));

  const { longestNames } = summarizeAudience({ recipients, excludedIdsByReason: {} });

  expect(longestNames).toEqual(['Jo van der Westhuizen', 'Maximiliane Ito']);
});
