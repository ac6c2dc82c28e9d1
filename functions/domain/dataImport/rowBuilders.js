// Turns the parsed cells of a row into a record's fields. Returns `{ fields }`, or `{ problem }` for the user.
import { MAX_AMOUNT } from '../fieldSchemas.js';
import { multiplyByQuantity } from '../quantity.js';
import { normalizeGiftCode } from '../sale/giftCode.js';

function buildCustomer({ name, firstName, middleName, lastName, ...values }) {
  if (values.debt < 0) return { problem: 'Debt: a negative debt is credit. Import it as a prepaid card instead' };
  // Beside a first name, a column headed "Name" may hold only the surname.
  const isNameComplete = name && (!firstName || lastName || name.includes(firstName));
  const fullName = isNameComplete ? name : [firstName, middleName, lastName ?? name].filter(Boolean).join(' ');
  const blankFields = {
    phone: null,
    email: null,
    birthday: null,
    gender: null,
    notes: '',
    marketingOptIn: false,
    debt: 0,
  };
  return { fields: { name: fullName, ...blankFields, ...values } };
}

function buildService({ commissionPercent = 0, commissionAmount, ...values }) {
  if (commissionPercent && commissionAmount) return { problem: 'Give a commission percent or an amount, not both' };
  const commission = commissionAmount
    ? { commissionType: 'fixed', commissionValue: commissionAmount }
    : { commissionType: 'percent', commissionValue: commissionPercent };
  return { fields: { ...values, ...commission } };
}

function buildProduct({ stock = 0, cost = 0, stockValue, ...values }) {
  if (Math.abs(stock * cost) > MAX_AMOUNT) return { problem: 'Stock times cost is too large' };
  const value = stock > 0 ? (stockValue ?? multiplyByQuantity(cost, stock)) : 0;
  return { fields: { kind: 'retail', price: 0, ...values, cost, stock, stockValue: value } };
}

function buildCard({ sessionsLeft, sessions = 0, balance, creditValue = 0, serviceName, code, ...values }) {
  if (!values.phone && !values.customerName && !code) {
    return { problem: 'Give the customer’s phone or name, or a gift code' };
  }
  if (sessionsLeft && balance) return { problem: 'A card has sessions left or a balance, not both' };
  if (!sessionsLeft && !balance) return { problem: 'Nothing is left on this card' };

  const common = { expiresAt: null, ...values };
  if (sessionsLeft) {
    return {
      fields: {
        kind: 'course',
        name: serviceName,
        ...common,
        serviceName,
        sessionsLeft,
        sessions: Math.max(sessions, sessionsLeft),
      },
    };
  }
  const giftFields = code ? { code: normalizeGiftCode(code) } : {};
  return {
    fields: {
      kind: 'prepaid',
      name: 'Prepaid card',
      ...common,
      ...giftFields,
      balance,
      creditValue: Math.max(creditValue, balance),
    },
  };
}

export const ROW_BUILDERS = {
  customers: buildCustomer,
  services: buildService,
  products: buildProduct,
  cards: buildCard,
};
