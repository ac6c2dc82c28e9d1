import { pick } from 'remeda';
import { mergeFields } from '../mergeFields.js';
import { normalizePhoneField } from '../phone.js';
import { getCardStatus } from '../posting/cardBalance.js';
import { Refusal } from '../refusal.js';
import { getBirthMonth } from './birthday.js';
import { DELETED_CUSTOMER_NAME } from './directory.js';

export const CUSTOMER_DEFAULTS = {
  phone: null,
  email: null,
  birthday: null,
  birthMonth: null,
  gender: null,
  notes: '',
  marketingOptIn: false,
  visitCount: 0,
  noShowCount: 0,
  cancellationCount: 0,
  lastVisitDay: null,
  serviceIds: [],
  alert: '',
  deletedAt: null,
};

export function planCustomer({ existing, fields, country, now }) {
  const customer = mergeFields({
    defaults: { ...CUSTOMER_DEFAULTS, createdAt: now },
    existing,
    fields: normalizePhoneField(fields, country),
  });
  return { ...customer, birthMonth: getBirthMonth(customer.birthday) };
}

/** The record that replaces a deleted customer, so that their invoices keep a valid reference. */
export function anonymizeCustomer({ id, createdAt }, now) {
  return { ...CUSTOMER_DEFAULTS, id, createdAt, name: DELETED_CUSTOMER_NAME, deletedAt: now };
}

export function planCustomerDeletion({ customer, account, cards, today, now }) {
  if (account?.debt > 0) throw new Refusal('customer_has_debt', { debt: account.debt });

  const cardCount = cards.filter((card) => getCardStatus(card, today) === 'active').length;
  if (cardCount > 0) throw new Refusal('customer_has_active_cards', { cardCount });

  return { ...anonymizeCustomer(customer, now), ...pick(customer, ['visitCount', 'noShowCount', 'cancellationCount']) };
}
