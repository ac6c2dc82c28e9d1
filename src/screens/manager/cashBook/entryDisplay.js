import { SYSTEM_CATEGORIES } from '@bluebell/functions/domain/cashBook/categories';
import { formatSignedMoney } from '@bluebell/functions/domain/money/amountText';
import { getSignedAmount } from '@bluebell/functions/domain/posting/accounts';
import { ACCOUNT_LABELS } from '../../../constants/moneyLabels';
import { toOptions } from '../../../utils/options';

export const ACCOUNT_OPTIONS = toOptions(ACCOUNT_LABELS);

export const ENTRY_TYPE_DISPLAY = {
  expense: { label: 'Money out', partyLabel: 'Paid to', hue: 'red' },
  revenue: { label: 'Money in', partyLabel: 'Received from', hue: 'green' },
};

export const COUNTS_AS_LABELS = { expense: 'Expense', income: 'Other income', neither: 'Neither' };

const ICON_BY_CATEGORY = new Map([
  [SYSTEM_CATEGORIES.sale, 'receipt'],
  [SYSTEM_CATEGORIES.collection, 'wallet'],
  [SYSTEM_CATEGORIES.tip, 'heart'],
  [SYSTEM_CATEGORIES.tipsPaid, 'heart'],
  [SYSTEM_CATEGORIES.refund, 'arrow-undo'],
  [SYSTEM_CATEGORIES.salary, 'people'],
  [SYSTEM_CATEGORIES.stock, 'cube'],
  [SYSTEM_CATEGORIES.transfer, 'swap-horizontal'],
  [SYSTEM_CATEGORIES.fee, 'card'],
  [SYSTEM_CATEGORIES.opening, 'flag'],
  [SYSTEM_CATEGORIES.shortage, 'calculator'],
  [SYSTEM_CATEGORIES.surplus, 'calculator'],
  ['Rent', 'home'],
  ['Utilities', 'flash'],
  ['Supplies', 'basket'],
  ['Laundry', 'shirt'],
  ['Marketing', 'megaphone'],
  ['Repairs', 'construct'],
  ['Insurance', 'shield-checkmark'],
  ['Refreshments', 'cafe'],
]);

export function getCategoryIcon(categoryName) {
  return ICON_BY_CATEGORY.get(categoryName) ?? 'cash';
}

/** The ListRow props that a posted entry and a monthly entry share. */
export function getEntryRowProps(entry, business) {
  const { hue } = ENTRY_TYPE_DISPLAY[entry.type];
  const value = formatSignedMoney(getSignedAmount(entry), business);
  return { icon: getCategoryIcon(entry.category), hue, title: formatEntryTitle(entry), value, valueColor: hue };
}

export function formatEntryTitle({ event, category, refLabel, reversesId }) {
  if (reversesId) return `${category} reversed`;
  if (!refLabel) return category;
  if (event === 'void') return `${refLabel} voided`;
  if (event === 'correction') return `${refLabel} corrected`;
  return category === SYSTEM_CATEGORIES.tip ? `${refLabel} tip` : refLabel;
}
