import { isDeletable } from '../model/customers.js';

export function pickCustomer(state, random) {
  return random.pickRecord(state.customers, ({ isDeleted }) => !isDeleted);
}

function generateDeletion(state, random) {
  const customer = random.pickRecord(state.customers, (candidate) => isDeletable(state, candidate));
  return customer && { id: customer.id };
}

function generateMerge(state, random) {
  const kept = pickCustomer(state, random);
  const duplicate = pickCustomer(state, random);
  return kept && duplicate && kept !== duplicate ? { keptId: kept.id, duplicateId: duplicate.id } : undefined;
}

export const CUSTOMER_GENERATORS = [
  { name: 'saveCustomer', weight: 1.5, generate: (_state, random) => ({ name: random.nextName('Customer') }) },
  { name: 'deleteCustomer', weight: 1, isFrontDesk: true, generate: generateDeletion },
  { name: 'mergeCustomers', weight: 1, generate: generateMerge },
];
