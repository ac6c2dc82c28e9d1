import { METHOD_LABELS } from '@bluebell/functions/domain/receipts/methodLabels';
import { mapValues } from 'remeda';

/** A row opens the screen `routeName` with its id as the param `idParam`. */
const BREAKDOWN_SECTIONS = {
  services: { title: 'By service', routeName: 'Invoices', idParam: 'itemId' },
  products: { title: 'By product', routeName: 'Invoices', idParam: 'itemId' },
  cards: { title: 'By card sold', routeName: 'Invoices', idParam: 'itemId' },
  staff: { title: 'By staff', routeName: 'Invoices', idParam: 'staffId' },
  methods: { title: 'By payment method', routeName: 'Invoices', idParam: 'method' },
  expenses: { title: 'Expenses by category', routeName: 'CashBook', idParam: 'category' },
  income: { title: 'Other income by category', routeName: 'CashBook', idParam: 'category' },
};

/** Adds each row's `label` and `route`. `catalogs` holds the named records of the breakdowns that have any. */
export function buildBreakdownSections(breakdowns, catalogs) {
  function getLabel(breakdownName, id) {
    if (catalogs[breakdownName]) return catalogs[breakdownName].byId[id]?.name ?? 'No longer listed';
    return breakdownName === 'methods' ? METHOD_LABELS[id] : id;
  }

  return mapValues(BREAKDOWN_SECTIONS, ({ title, routeName, idParam }, breakdownName) => ({
    title,
    rows: breakdowns[breakdownName].map((row) => ({
      ...row,
      label: getLabel(breakdownName, row.id),
      route: { name: routeName, params: { [idParam]: row.id } },
    })),
  }));
}
