import { checkBooksSchema } from '../../domain/audit/schemas.js';
import { checkAccounts, checkCards, checkCustomers, checkStock, checkVouchers } from './balanceChecks.js';
import { checkDays } from './dayChecks.js';
import { checkCreditNoteNumbers, checkInvoiceNumbers, checkInvoices } from './invoiceChecks.js';
import { checkEarnings, checkPayrolls } from './payChecks.js';

/**
 * Each function takes `(store, cursor)` and resolves to `{ page, comparisons }`: a result of `loadPage`, and
 * `{ refKind, refId, label, mismatches }` for each record that it checked.
 */
const CHECK_BY_NAME = {
  invoices: checkInvoices,
  invoiceNumbers: checkInvoiceNumbers,
  creditNoteNumbers: checkCreditNoteNumbers,
  customers: checkCustomers,
  cards: checkCards,
  vouchers: checkVouchers,
  stock: checkStock,
  accounts: checkAccounts,
  earnings: checkEarnings,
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
    const { page, comparisons } = await CHECK_BY_NAME[input.check](store, input.cursor ?? null);
    return {
      findings: comparisons.filter(({ mismatches }) => mismatches.length > 0),
      checkedCount: page.records.length,
      totalCount: page.totalCount,
      nextCursor: page.nextCursor,
    };
  },
};
