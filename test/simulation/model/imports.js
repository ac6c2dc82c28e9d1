import { addCard, cancelCard } from './cards.js';
import { addInvoice } from './invoices.js';
import { listByCustomer } from './state.js';
import { addProduct } from './stock.js';

const IMPORT_BY_KIND = {
  customers(state, { id, debt }) {
    state.customers[id] = { id };
    if (debt > 0) addInvoice(state, { id, customerId: id, total: debt, debt });
  },
  products: addProduct,
  cards(state, { sessions, sessionsLeft, creditValue, balance, ...fields }) {
    const units = { initialUnits: sessions ?? creditValue, units: sessionsLeft ?? balance };
    addCard(state, { ...fields, ...units, netPrice: fields.pricePaid, isImported: true });
  },
};

/** Each function removes an imported record, unless the business has used it since. */
const UNDO_BY_KIND = {
  customers(state, customer) {
    const invoices = listByCustomer(state.invoices, customer.id);
    const isReferenced =
      invoices.some((invoice) => invoice.number || invoice.debt !== invoice.total) ||
      listByCustomer(state.cards, customer.id).some((card) => !card.isCancelled) ||
      listByCustomer(state.appointments, customer.id).length > 0;
    if (isReferenced) return;
    customer.isDeleted = true;
    invoices.forEach((invoice) => Object.assign(invoice, { isVoid: true, debt: 0 }));
  },
  products(state, product) {
    const recipeLines = Object.values(state.services).flatMap((service) => service.consumables);
    if (recipeLines.some(({ productId }) => productId === product.id)) return;
    Object.assign(product, { active: false, stock: 0, value: 0 });
  },
  cards: (_state, card) => cancelCard(card),
};

export const IMPORT_RULES = {
  startImport: {
    apply(state, input, { id }) {
      state.imports[id] = { ...input, id, status: 'importing', recordIds: [] };
    },
  },
  importRows: {
    accepts: (state, { importId, rows }) =>
      state.imports[importId].status === 'importing' &&
      rows.every(({ fields }) => !state.customers[fields.customerId]?.isDeleted),
    apply(state, { kind, importId, rows }, { recordIds }) {
      rows.forEach(({ fields }, index) => IMPORT_BY_KIND[kind](state, { ...fields, id: recordIds[index] }));
      Object.assign(state.imports[importId], { status: 'done', recordIds });
    },
  },
  undoImport: {
    apply(state, { id }) {
      const { kind, recordIds } = state.imports[id];
      recordIds
        .map((recordId) => state[kind][recordId])
        .filter((record) => !record.isUsed && !record.isDeleted)
        .forEach((record) => UNDO_BY_KIND[kind](state, record));
      Object.assign(state.imports[id], { status: 'undone', recordIds: [] });
    },
  },
};
