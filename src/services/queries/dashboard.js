export function buildTodayTotalsQuery(today) {
  return { collection: 'dayTotals', id: today };
}
