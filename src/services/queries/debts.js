const STATEMENT_MOVE_COUNT = 40;

export const DEBTORS_QUERY = { collection: 'customerAccounts', where: [['debt', '>', 0]], orderBy: [['debt', 'desc']] };

export const UNPAID_INVOICES_QUERY = {
  collection: 'invoices',
  where: [['status', '==', 'partial']],
  orderBy: [['createdAt', 'asc']],
};

export function buildDebtCollectionQuery(id) {
  return { collection: 'debtCollections', id };
}

export function buildLatestDebtMovesQuery(customerId) {
  return {
    collection: 'debtMoves',
    where: [['customerId', '==', customerId]],
    orderBy: [['at', 'desc']],
    limit: STATEMENT_MOVE_COUNT,
  };
}
