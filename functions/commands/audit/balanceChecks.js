import {
  listAccountMismatches,
  listCardMismatches,
  listCustomerMismatches,
  listStockMismatches,
  listTotalDebtMismatches,
  listVoucherMismatches,
} from '../../domain/audit/balanceInvariants.js';
import { ACCOUNTS } from '../../domain/posting/accounts.js';
import { addAtPath } from '../../domain/posting/nestedTotals.js';
import { BALANCES_ID, sumRunningTotals } from '../../domain/posting/runningTotals.js';
import { loadPageById, scanLinkedRecords } from './pagedReads.js';

const SCANNED_PAGE_SIZE = 150;
// A product or voucher can have any number of ledger records, so each takes an aggregation query of its own.
const AGGREGATED_PAGE_SIZE = 25;

export async function checkCustomers(store, cursor) {
  const page = await loadPageById(store, { collection: 'customers', cursor, limit: SCANNED_PAGE_SIZE });
  const rebuiltTotals = {};
  const [accounts] = await Promise.all([
    Promise.all(page.records.map(({ id }) => store.get('customerAccounts', id))),
    ...['debtMoves', 'revenueEntries'].map((collection) =>
      scanLinkedRecords(store, { collection, field: 'customerId', parents: page.records }, (records) =>
        sumRunningTotals({ [collection]: records }, rebuiltTotals),
      ),
    ),
  ]);

  const comparisons = page.records.map(({ id, name }, index) => ({
    refKind: 'customer',
    refId: id,
    label: name,
    mismatches: listCustomerMismatches(accounts[index], rebuiltTotals.customerAccounts?.[id]),
  }));
  return { page, comparisons };
}

export async function checkCards(store, cursor) {
  const page = await loadPageById(store, { collection: 'cards', cursor, limit: SCANNED_PAGE_SIZE });
  const deltaSumByCardId = {};
  await scanLinkedRecords(store, { collection: 'cardMoves', field: 'cardId', parents: page.records }, (moves) =>
    moves.forEach(({ cardId, delta }) => addAtPath(deltaSumByCardId, [cardId], delta)),
  );

  const comparisons = page.records.map((card) => ({
    refKind: 'card',
    refId: card.id,
    label: card.name,
    mismatches: listCardMismatches(card, deltaSumByCardId[card.id] ?? 0),
  }));
  return { page, comparisons };
}

export async function checkStock(store, cursor) {
  async function compareProduct(product) {
    const where = [['productId', '==', product.id]];
    const moveSums = await store.aggregate({ collection: 'stockMoves', where, sumFields: ['qty', 'value'] });
    const mismatches = listStockMismatches(product, moveSums);
    return { refKind: 'product', refId: product.id, label: product.name, mismatches };
  }
  const page = await loadPageById(store, { collection: 'products', cursor, limit: AGGREGATED_PAGE_SIZE });
  return { page, comparisons: await Promise.all(page.records.map(compareProduct)) };
}

export async function checkVouchers(store, cursor) {
  async function compareVoucher(voucher) {
    const where = [['voucherId', '==', voucher.id]];
    const revenueSums = await store.aggregate({ collection: 'revenueEntries', where, sumFields: ['invoiceCount'] });
    const mismatches = listVoucherMismatches(voucher, revenueSums);
    return { refKind: 'voucher', refId: voucher.id, label: voucher.code, mismatches };
  }
  const page = await loadPageById(store, { collection: 'vouchers', cursor, limit: AGGREGATED_PAGE_SIZE });
  return { page, comparisons: await Promise.all(page.records.map(compareVoucher)) };
}

async function sumCashEntries(store, account, type) {
  const where = [
    ['account', '==', account],
    ['type', '==', type],
  ];
  return (await store.aggregate({ collection: 'cashEntries', where, sumFields: ['amount'] })).amount;
}

/** Checks the cash book's accounts and the total debt in a single page. The app supplies an account's label. */
export async function checkAccounts(store) {
  const [balances, debtSums] = await Promise.all([
    store.get('totals', BALANCES_ID),
    store.aggregate({ collection: 'debtMoves', sumFields: ['amount'] }),
  ]);
  async function compareAccount(account) {
    const [amountIn, amountOut] = await Promise.all([
      sumCashEntries(store, account, 'revenue'),
      sumCashEntries(store, account, 'expense'),
    ]);
    const mismatches = listAccountMismatches(balances?.accounts?.[account], { amountIn, amountOut });
    return { refKind: 'account', refId: account, label: null, mismatches };
  }

  const comparisons = [
    ...(await Promise.all(ACCOUNTS.map(compareAccount))),
    {
      refKind: 'totalDebt',
      refId: BALANCES_ID,
      label: 'All customers’ debt',
      mismatches: listTotalDebtMismatches(balances?.debt, debtSums),
    },
  ];
  return { page: { records: ACCOUNTS, totalCount: ACCOUNTS.length, nextCursor: null }, comparisons };
}
