import { prop, sum, uniqueBy } from 'remeda';
import { flattenTotals } from '../posting/nestedTotals.js';
import { fromThousandths } from '../quantity.js';
import { computeFigures } from '../reports/figures.js';
import { compareAmounts, compareCounts } from './mismatches.js';

const COUNT_FIELDS = ['invoiceCount', 'newCustomerCount', 'returningCustomerCount', 'visits'];

/** The mismatch's figure is the top-level field of `path`. */
function compareAtPath(path, totals, rebuiltTotals) {
  const [fieldName] = path;
  const stored = prop(totals, ...path) ?? 0;
  const expected = prop(rebuiltTotals, ...path) ?? 0;
  if (path.at(-1) === 'qtyThousandths') {
    return compareCounts(fieldName, { stored: fromThousandths(stored), expected: fromThousandths(expected) });
  }
  const compareValues = COUNT_FIELDS.includes(fieldName) ? compareCounts : compareAmounts;
  return compareValues(fieldName, { stored, expected });
}

/** Money received is always revenue + tips − growth of debt − write-offs + imported debt. */
function compareReceivedWithRevenue(totals) {
  const { received, revenue, tips, writtenOff } = computeFigures(totals);
  const debtGrowth = sum(Object.values(totals.debt ?? {}));
  const importedDebt = totals.debt?.opening ?? 0;
  return compareAmounts('receivedAgainstRevenue', {
    stored: received,
    expected: revenue + tips - debtGrowth - writtenOff + importedDebt,
  });
}

/** Compares one day's stored `totals` with those rebuilt from its ledger records. Either may be empty. */
export function listDayMismatches(totals, rebuiltTotals) {
  const paths = [...flattenTotals(rebuiltTotals), ...flattenTotals(totals)].map(([path]) => path);
  return [
    ...uniqueBy(paths, (path) => JSON.stringify(path)).flatMap((path) => compareAtPath(path, totals, rebuiltTotals)),
    ...compareReceivedWithRevenue(rebuiltTotals),
  ];
}
