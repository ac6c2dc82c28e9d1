import { checkBooksSchema } from '../../domain/audit/schemas.js';
import {
  checkAccounts,
  checkCards,
  checkCustomers,
  checkStock,
  checkStockMoves,
  checkVouchers,
} from './balanceChecks.js';
import { checkDays } from './dayChecks.js';
import { checkCreditNoteNumbers, checkInvoiceNumbers, checkInvoices } from './invoiceChecks.js';
import { checkEarnings, checkPayrolls } from './payChecks.js';
import { checkTimesheets } from './timesheetChecks.js';

/** Each function takes `(store, cursor)` and resolves to `{ page, findings }`, with a `page` from `loadPage`. */
const CHECK_BY_NAME = {
  invoices: checkInvoices,
  invoiceNumbers: checkInvoiceNumbers,
  creditNoteNumbers: checkCreditNoteNumbers,
  customers: checkCustomers,
  cards: checkCards,
  vouchers: checkVouchers,
  stock: checkStock,
  stockMoves: checkStockMoves,
  accounts: checkAccounts,
  earnings: checkEarnings,
  timesheets: checkTimesheets,
  payrolls: checkPayrolls,
  days: checkDays,
};

/**
 * Runs one page of one check. Both sides of every comparison come from this call's snapshot, and no sum is carried
 * between pages, so a concurrent posting cannot cause a finding.
 */
export default {
  schema: checkBooksSchema,
  permission: 'manageBusiness',
  isQuery: true,

  async execute({ store, input }) {
    const { page, findings } = await CHECK_BY_NAME[input.check](store, input.cursor ?? null);
    return {
      findings,
      checkedCount: page.records.length,
      totalCount: page.totalCount,
      nextCursor: page.nextCursor,
    };
  },
};
