import { hasAllProducts } from './stock.js';

function createSaveRule(tableName, defaults = {}) {
  return {
    apply(state, input, { id }) {
      state[tableName][id] = { active: true, ...defaults, ...state[tableName][id], ...input, id };
    },
  };
}

export function findVoucher(state, code) {
  return Object.values(state.vouchers).find((voucher) => voucher.code === code?.trim().toUpperCase());
}

export const CATALOG_RULES = {
  saveBusiness: { apply: (state, input) => Object.assign(state.settings, input) },
  saveService: { ...createSaveRule('services'), accepts: (state, input) => hasAllProducts(state, input.consumables) },
  saveCardTemplate: createSaveRule('cardTemplates'),
  saveVoucher: { ...createSaveRule('vouchers', { used: 0 }), accepts: (state, { code }) => !findVoucher(state, code) },
  saveCustomer: createSaveRule('customers'),
};
