import { hasPermission } from '../../domain/permissions.js';
import { Refusal } from '../../domain/refusal.js';
import { isUnbookedService } from '../../domain/sale/cartLines.js';
import { planInvoice } from '../../domain/sale/planInvoice.js';
import { planSale } from '../../domain/sale/planSale.js';
import { listStockShortages } from '../../domain/sale/saleStock.js';
import { checkoutSchema } from '../../domain/sale/schemas.js';
import { commitPosting } from '../../pipeline/commitPosting.js';
import { createSaleDrafts } from '../clinical/createSaleDrafts.js';
import { recordCustomerVisit } from '../customers/recordCustomerVisit.js';
import { createGiftCode } from './createGiftCode.js';
import { listSaleRecordIds, loadSaleFacts } from './loadSaleFacts.js';
import { logSaleExceptions } from './logSaleExceptions.js';
import { takeNextNumber } from './takeNextNumber.js';

function assertShortagesOverridden(shortages, { caller, input }) {
  const canOverride = hasPermission(caller, 'overrideWarnings');
  if (shortages.length > 0 && !(canOverride && input.override)) {
    throw new Refusal('insufficient_stock', { shortages, canOverride });
  }
}

/** Refuses when the cart is gone, so that two tills that resumed it cannot both charge it. */
async function consumeParkedCart(store, parkedCartId) {
  if (!(await store.get('parkedCarts', parkedCartId))) throw new Refusal('parked_cart_gone');
  store.delete('parkedCarts', parkedCartId);
}

function updateCustomer(store, { customer, account }, { day, lines }) {
  const firstInvoiceDay = account?.firstInvoiceDay ?? day;
  store.merge('customerAccounts', customer.id, { firstInvoiceDay, lastInvoiceDay: day });

  const serviceIds = lines.filter(isUnbookedService).map((line) => line.refId);
  if (serviceIds.length > 0) recordCustomerVisit(store, customer, { day, serviceIds });
}

export default {
  schema: checkoutSchema,
  permission: 'manageSales',
  listPrefetchIds: ({ input, callerId }) => ({
    ...listSaleRecordIds({ input, callerId }),
    counters: ['invoices'],
    parkedCarts: [input.parkedCartId],
  }),

  async execute(context) {
    const { store, input, now } = context;
    const [facts, number] = await Promise.all([
      loadSaleFacts(context),
      takeNextNumber(store, 'invoices'),
      input.parkedCartId && consumeParkedCart(store, input.parkedCartId),
    ]);

    const sale = planSale(input, facts);
    const shortages = listStockShortages(sale.lines, facts.products);
    assertShortagesOverridden(shortages, context);
    const identity = { invoiceId: store.createId(), number, now, createId: () => store.createId(), createGiftCode };
    const { invoice, newCards, posting } = planInvoice(sale, facts, identity);

    store.create('invoices', invoice);
    newCards.forEach((card) => store.create('cards', card));
    createSaleDrafts(store, { invoice, servicesById: facts.services });
    invoice.appointmentIds.forEach((id) => store.update('appointments', id, { invoiceId: invoice.id }));
    if (facts.customer) updateCustomer(store, facts, invoice);
    logSaleExceptions(context, { invoice, shortages });
    await commitPosting(context, posting);
    return { id: invoice.id, number, change: invoice.change };
  },
};
