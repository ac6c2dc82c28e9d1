import {
  listAccountMismatches,
  listCardMismatches,
  listCustomerMismatches,
  listStockMismatches,
  listTotalDebtMismatches,
  listVoucherMismatches,
} from '../../domain/audit/balanceInvariants.js';
import { listFindings } from '../../domain/audit/findings.js';
import { ACCOUNTS } from '../../domain/posting/accounts.js';
import { addAtPath } from '../../domain/posting/nestedTotals.js';
import { BALANCES_ID, sumRunningTotals } from '../../domain/posting/runningTotals.js';
import { checkRecords } from './checkRecords.js';
import { loadPageById } from './loadPage.js';
import { scanLinkedLedgers } from './scanLedger.js';

const SCANNED_PAGE_SIZE = 150;
// A product or voucher can have any number of ledger records, so each takes an aggregation query of its own.
const AGGREGATED_PAGE_SIZE = 25;
const STOCK_MOVE_PAGE_SIZE = 1000;

export async function checkCustomers(store, cursor) {
  const collection = 'customers';
  const page = await loadPageById(store, { collection, cursor, limit: SCANNED_PAGE_SIZE });
  const rebuiltTotals = { customerAccounts: {} };
  const link = { collections: ['debtMoves', 'revenueEntries'], field: 'customerId', page };
  const ledgerFindings = await scanLinkedLedgers(store, link, (ledger, record) =>
    sumRunningTotals({ [ledger]: [record] }, rebuiltTotals),
  );

  const listMismatches = async ({ id }) =>
    listCustomerMismatches(await store.get('customerAccounts', id), rebuiltTotals.customerAccounts[id]);
  const findings = await checkRecords(store, { collection, records: page.records, listMismatches });
  return { page, findings: [...findings, ...ledgerFindings] };
}

export async function checkCards(store, cursor) {
  const collection = 'cards';
  const page = await loadPageById(store, { collection, cursor, limit: SCANNED_PAGE_SIZE });
  const deltaSumByCardId = {};
  const link = { collections: ['cardMoves'], field: 'cardId', page };
  const ledgerFindings = await scanLinkedLedgers(store, link, (_ledger, move) =>
    addAtPath(deltaSumByCardId, [move.cardId], move.delta),
  );

  const listMismatches = (card) => listCardMismatches(card, deltaSumByCardId[card.id] ?? 0);
  const findings = await checkRecords(store, { collection, records: page.records, listMismatches });
  return { page, findings: [...findings, ...ledgerFindings] };
}

export async function checkStock(store, cursor) {
  async function listMismatches(product) {
    const where = [['productId', '==', product.id]];
    const moveSums = await store.aggregate({ collection: 'stockMoves', where, sumFields: ['qty', 'value'] });
    return listStockMismatches(product, moveSums);
  }
  const collection = 'products';
  const page = await loadPageById(store, { collection, cursor, limit: AGGREGATED_PAGE_SIZE });
  return { page, findings: await checkRecords(store, { collection, records: page.records, listMismatches }) };
}

/** An aggregation skips a value that is not a number, so only reading the moves can name a damaged one. */
export async function checkStockMoves(store, cursor) {
  const collection = 'stockMoves';
  const page = await loadPageById(store, { collection, cursor, limit: STOCK_MOVE_PAGE_SIZE });
  return { page, findings: await checkRecords(store, { collection, records: page.records, listMismatches: () => [] }) };
}

export async function checkVouchers(store, cursor) {
  async function listMismatches(voucher) {
    const where = [['voucherId', '==', voucher.id]];
    const revenueSums = await store.aggregate({ collection: 'revenueEntries', where, sumFields: ['invoiceCount'] });
    return listVoucherMismatches(voucher, revenueSums);
  }
  const collection = 'vouchers';
  const page = await loadPageById(store, { collection, cursor, limit: AGGREGATED_PAGE_SIZE });
  return { page, findings: await checkRecords(store, { collection, records: page.records, listMismatches }) };
}

async function sumCashEntries(store, account, type) {
  const where = [
    ['account', '==', account],
    ['type', '==', type],
  ];
  return (await store.aggregate({ collection: 'cashEntries', where, sumFields: ['amount'] })).amount;
}

/** The app supplies an account's label. */
async function checkAccount(store, account) {
  const [balances, amountIn, amountOut] = await Promise.all([
    store.get('totals', BALANCES_ID),
    sumCashEntries(store, account, 'revenue'),
    sumCashEntries(store, account, 'expense'),
  ]);
  const mismatches = listAccountMismatches(balances?.accounts?.[account], { amountIn, amountOut });
  return listFindings({ refKind: 'account', refId: account, label: null }, { mismatches });
}

async function checkTotalDebt(store) {
  const [balances, debtSums] = await Promise.all([
    store.get('totals', BALANCES_ID),
    store.aggregate({ collection: 'debtMoves', sumFields: ['amount'] }),
  ]);
  const mismatches = listTotalDebtMismatches(balances?.debt, debtSums);
  return listFindings({ refKind: 'totalDebt', refId: BALANCES_ID, label: 'All customers’ debt' }, { mismatches });
}

/** Checks the cash book's accounts and the total debt in a single page. */
export async function checkAccounts(store) {
  const findingLists = await Promise.all([
    ...ACCOUNTS.map((account) => checkAccount(store, account)),
    checkTotalDebt(store),
  ]);
  return { page: { records: ACCOUNTS, totalCount: ACCOUNTS.length, nextCursor: null }, findings: findingLists.flat() };
}
