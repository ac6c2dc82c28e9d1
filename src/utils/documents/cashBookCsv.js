import { formatPlainAmount } from '@bluebell/functions/domain/money/amountText';
import { getSignedAmount } from '@bluebell/functions/domain/posting/accounts';
import { ACCOUNT_LABELS } from '../../constants/moneyLabels';

/** Takes the same entries as `createCashBookDocument`, and returns what `shareCsv` takes. */
export function createCashBookCsv({ business, range, entries }) {
  const { currency } = business;
  const formatAmount = (amount) => (amount === undefined ? '' : formatPlainAmount(amount, currency));
  const getCellByHeader = {
    Day: (entry) => entry.day,
    Account: (entry) => ACCOUNT_LABELS[entry.account],
    Entry: (entry) => entry.title,
    Category: (entry) => entry.category,
    Counterparty: (entry) => entry.partyName,
    Note: (entry) => entry.note,
    'Recorded by': (entry) => entry.authorName,
    [`Amount (${currency})`]: (entry) => formatAmount(getSignedAmount(entry)),
    [`Balance (${currency})`]: (entry) => formatAmount(entry.balanceAfter),
  };
  const toRow = (entry) => Object.values(getCellByHeader).map((getCell) => getCell(entry));
  return {
    title: `Cash book ${range.fromDay} to ${range.toDay}`,
    rows: [Object.keys(getCellByHeader), ...entries.map(toRow)],
  };
}
