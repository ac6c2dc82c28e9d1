import { changeStatus } from './appointments.js';
import { getCardStatus } from './cards.js';
import { getDebt } from './debts.js';
import { listByCustomer } from './state.js';

export function isDeletable(state, { id }) {
  const hasActiveCard = listByCustomer(state.cards, id).some((card) => getCardStatus(card, state.today) === 'active');
  return !state.customers[id].isDeleted && !hasActiveCard && getDebt(state, id) === 0;
}

export const CUSTOMER_RULES = {
  deleteCustomer: {
    accepts: isDeletable,
    apply(state, { id }) {
      state.customers[id].isDeleted = true;
      listByCustomer(state.appointments, id)
        .filter(({ status, end }) => status === 'confirmed' && end > state.now)
        .forEach((appointment) => changeStatus(state, appointment, 'cancelled'));
    },
  },
  mergeCustomers: {
    accepts: (state, { keptId, duplicateId }) => [keptId, duplicateId].every((id) => !state.customers[id].isDeleted),
    apply(state, { keptId, duplicateId }) {
      for (const table of [state.invoices, state.cards, state.appointments]) {
        for (const record of listByCustomer(table, duplicateId)) record.customerId = keptId;
      }
      state.customers[keptId].isUsed = true;
      state.customers[duplicateId].isDeleted = true;
    },
  },
};
