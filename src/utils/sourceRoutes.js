/** For each `refKind`, the route that shows the record, and the name of its id param when that is not `id`. */
const ROUTE_BY_KIND = {
  appointment: { name: 'Appointment' },
  card: { name: 'Card' },
  cardTemplate: { name: 'CardTemplateForm' },
  cashEntry: { name: 'CashEntry' },
  creditNote: { name: 'CreditNote' },
  customer: { name: 'Customer' },
  dayClosing: { name: 'DayClosing' },
  debtCollection: { name: 'DebtCollection' },
  delivery: { name: 'Delivery' },
  invoice: { name: 'Invoice' },
  product: { name: 'Product' },
  service: { name: 'ServiceForm' },
  shift: { name: 'Shift', idParam: 'shiftId' },
  staff: { name: 'StaffMember', idParam: 'staffId' },
  stockCount: { name: 'StockCount' },
};

/** Returns `{ name, params }` of the screen behind a ledger record or activity line, or null when it has none. */
export function getSourceRoute({ refKind, refId }) {
  if (!ROUTE_BY_KIND[refKind] || !refId) return null;
  const { name, idParam = 'id' } = ROUTE_BY_KIND[refKind];
  return { name, params: { [idParam]: refId } };
}
