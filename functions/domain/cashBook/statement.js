// In this module a null `account` means all accounts together.
import { sumBy } from 'remeda';
import { ACCOUNTS, getSignedAmount } from '../posting/accounts.js';

export function listAccounts(account) {
  return account ? [account] : ACCOUNTS;
}

/** `balances` is the document `totals/balances`, which is null until money first moves. */
export function getAccountBalance(balances, account) {
  return sumBy(listAccounts(account), (name) => balances?.accounts?.[name] ?? 0);
}

export function sumCashFlow(dayTotals, account) {
  const flows = dayTotals.flatMap((totals) => listAccounts(account).map((name) => totals.accounts?.[name]));
  return { moneyIn: sumBy(flows, (flow) => flow?.in ?? 0), moneyOut: sumBy(flows, (flow) => flow?.out ?? 0) };
}

/** Returns opening + in − out = closing for the range that `dayTotals` covers and that ends at `balances`. */
export function buildStatement({ dayTotals, balances }, account) {
  const closing = getAccountBalance(balances, account);
  const { moneyIn, moneyOut } = sumCashFlow(dayTotals, account);
  return { opening: closing - moneyIn + moneyOut, moneyIn, moneyOut, closing };
}

/** Adds `balanceAfter` to an unfiltered list of entries, newest first, by working back from `closing`. */
export function addRunningBalances(entries, closing) {
  let balance = closing;
  return entries.map((entry) => {
    const balanceAfter = balance;
    balance -= getSignedAmount(entry);
    return { ...entry, balanceAfter };
  });
}
