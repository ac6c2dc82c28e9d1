import { SYSTEM_CATEGORIES } from '@bluebell/functions/domain/cashBook/categories';
import { formatMoney, formatSignedMoney } from '@bluebell/functions/domain/money/amountText';
import { negate } from '@bluebell/functions/domain/money/arithmetic';
import { MONEY_METHODS } from '@bluebell/functions/domain/posting/accounts';
import { METHOD_LABELS } from '@bluebell/functions/domain/receipts/methodLabels';
import { partition, sum, sumBy } from 'remeda';

export function listExpectedLines({ opening, movements, expected }, business) {
  const [openingMovements, otherMovements] = partition(movements, ({ label }) => label === SYSTEM_CATEGORIES.opening);
  return [
    { label: 'Opening', value: formatMoney(opening + sumBy(openingMovements, ({ amount }) => amount), business) },
    ...otherMovements.map(({ label, amount }) => ({ label, value: formatSignedMoney(amount, business) })),
    { label: 'Expected cash', value: formatMoney(expected, business), isTotal: true },
  ];
}

/** The `label` and `hue` of a count that differs from the expected cash by `difference`. */
export function describeDifference(difference, business) {
  if (difference === 0) return { label: 'Exact', hue: 'green' };
  const amountText = formatMoney(Math.abs(difference), business);
  return difference < 0 ? { label: `${amountText} short`, hue: 'red' } : { label: `${amountText} over`, hue: 'orange' };
}

export function listCountLines({ counted, difference, banked, leftInDrawer }, business) {
  const { label: differenceText, hue } = describeDifference(difference, business);
  return [
    { label: 'Counted', value: formatMoney(counted, business) },
    { label: 'Difference', value: differenceText, color: hue },
    { label: 'To the bank', value: formatMoney(negate(banked), business) },
    { label: 'Left in the drawer', value: formatMoney(leftInDrawer, business), isTotal: true },
  ];
}

export function listTakingsLines({ takings }, business) {
  return [
    ...MONEY_METHODS.map((method) => ({
      label: METHOD_LABELS[method],
      value: formatMoney(takings[method] ?? 0, business),
    })),
    { label: 'Received', value: formatMoney(sum(Object.values(takings)), business), isTotal: true },
  ];
}
