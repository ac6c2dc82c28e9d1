const DOCUMENT_ID = '__name__';

/** Returns the descriptor of the page that follows `previousRecord`, or of the first page without one. */
export function getPageDescriptor(descriptor, { pageSize, previousRecord }) {
  // The document id breaks ties, so that no record is skipped or repeated between pages.
  const [, lastDirection = 'asc'] = descriptor.orderBy.at(-1);
  const orderBy = [...descriptor.orderBy, [DOCUMENT_ID, lastDirection]];
  const startAfter = previousRecord && [
    ...descriptor.orderBy.map(([field]) => previousRecord[field]),
    previousRecord.id,
  ];
  return { ...descriptor, orderBy, startAfter, limit: pageSize };
}
