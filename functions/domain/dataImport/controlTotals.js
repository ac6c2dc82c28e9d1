import { sumBy } from 'remeda';
import { sumQuantities } from '../quantity.js';

const sumField = (records, fieldName) => sumBy(records, (record) => record[fieldName] ?? 0);

const LIST_TOTALS_BY_KIND = {
  customers: (records) => [
    { label: 'People', count: records.length },
    { label: 'Debt', amount: sumField(records, 'debt') },
  ],
  services: (records) => [
    { label: 'Services', count: records.length },
    { label: 'Sum of prices', amount: sumField(records, 'price') },
  ],
  products: (records) => [
    { label: 'Products', count: records.length },
    { label: 'Units in stock', count: sumQuantities(records.map((record) => record.stock)) },
    { label: 'Stock value', amount: sumField(records, 'stockValue') },
  ],
  cards: (records) => [
    { label: 'Cards', count: records.length },
    { label: 'Sessions left', count: sumField(records, 'sessionsLeft') },
    { label: 'Balances', amount: sumField(records, 'balance') },
  ],
};

/** The figures to compare with the old system: `[{ label, count }]` or `[{ label, amount }]`. */
export function listControlTotals(kind, rows) {
  return LIST_TOTALS_BY_KIND[kind](rows.map((row) => row.fields));
}
