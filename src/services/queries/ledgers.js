function listRangeConditions({ fromDay, toDay }) {
  return [
    ['day', '>=', fromDay],
    ['day', '<=', toDay],
  ];
}

export function buildDayTotalsQuery(range) {
  return { collection: 'dayTotals', where: listRangeConditions(range), orderBy: [['day', 'asc']] };
}

/** The records of `ledger` in `range` that meet the `where` conditions, newest first. */
export function buildLedgerQuery({ ledger, where, range }) {
  return {
    collection: ledger,
    where: [...where, ...listRangeConditions(range)],
    orderBy: [
      ['day', 'desc'],
      ['at', 'desc'],
    ],
  };
}
