import { catchRefusal } from '../refusal.js';
import { planCustomer, planCustomerDeletion } from './customerRecord.js';
import { saveCustomerSchema } from './schemas.js';

const TODAY = '2027-03-01';
const COURSE_CARD = { kind: 'course', status: 'active', sessionsLeft: 2 };

function getDeletionRefusal(facts) {
  return catchRefusal(() =>
    planCustomerDeletion({ customer: {}, account: null, cards: [], today: TODAY, now: 1, ...facts }),
  ).refusal;
}

test('a birthday of 29 February without a year counts in February', () => {
  const fields = saveCustomerSchema.parse({ name: 'Linh', birthday: '--02-29' });

  expect(planCustomer({ fields, country: 'VN', now: 1 }).birthMonth).toBe(2);
});

test('the schema rejects a birthday that does not exist', () => {
  expect(saveCustomerSchema.safeParse({ name: 'Linh', birthday: '2001-02-29' }).success).toBe(false);
});

test('debt blocks a deletion', () => {
  expect(getDeletionRefusal({ account: { debt: 200_000 } })).toMatchObject({ reason: 'customer_has_debt' });
});

test('a card that ends today blocks a deletion', () => {
  expect(getDeletionRefusal({ cards: [{ ...COURSE_CARD, expiresAt: TODAY }] })).toMatchObject({
    reason: 'customer_has_active_cards',
  });
});

test('a card that ended yesterday does not block a deletion', () => {
  expect(getDeletionRefusal({ cards: [{ ...COURSE_CARD, expiresAt: '2027-02-28' }] })).toBeUndefined();
});
