// Each function removes unused imported records of its kind, and resolves to the ledger records that reverse their
// opening balances. A record that a ledger refers to is emptied and closed rather than deleted.
import { anonymizeCustomer } from '../../domain/customers/customerRecord.js';
import { negate } from '../../domain/money/arithmetic.js';
import { getRemainingUnits } from '../../domain/posting/cardBalance.js';
import { writeCustomers } from '../customers/writeCustomer.js';

async function removeCustomers({ store, caller, now }, customers) {
  const openingInvoices = await Promise.all(customers.map((customer) => store.get('invoices', customer.id)));
  writeCustomers(
    store,
    customers.map((customer) => anonymizeCustomer(customer, now)),
  );
  customers
    .filter((_customer, index) => !openingInvoices[index])
    .forEach((customer) => store.delete('customers', customer.id));

  const invoices = openingInvoices.filter(Boolean);
  invoices.forEach((invoice) =>
    store.update('invoices', invoice.id, {
      status: 'void',
      debt: 0,
      voided: { at: now, byStaffId: caller.id, reason: 'The import was undone' },
    }),
  );
  return {
    debtMoves: invoices.map(({ id, customerId, debt }) => ({
      customerId,
      invoiceId: id,
      amount: negate(debt),
      purpose: 'opening',
    })),
  };
}

function removeServices({ store }, services) {
  services.forEach((service) => store.update('services', service.id, { active: false }));
  return {};
}

function removeProducts({ store }, products) {
  products.forEach((product) => store.update('products', product.id, { active: false }));
  const stockedProducts = products.filter((product) => product.stock !== 0);
  return {
    stockMoves: stockedProducts.map(({ id, stock }) => ({ productId: id, qty: negate(stock), reason: 'adjust' })),
  };
}

function removeCards(_context, cards) {
  return {
    cardMoves: cards.map((card) => ({
      cardId: card.id,
      cardKind: card.kind,
      delta: negate(getRemainingUnits(card)),
      purpose: 'cancel',
    })),
  };
}

export const REMOVE_BY_KIND = {
  customers: removeCustomers,
  services: removeServices,
  products: removeProducts,
  cards: removeCards,
};
