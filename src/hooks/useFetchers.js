import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { fetchQuery } from '../services/firestoreReads';
import { getPageDescriptor } from '../services/pagination';
import { selectUser } from '../store/sessionSlice';

const EXPORT_PAGE_SIZE = 500;

async function fetchAllPages(user, descriptor) {
  const records = [];
  for (;;) {
    const pageDescriptor = getPageDescriptor(descriptor, {
      pageSize: EXPORT_PAGE_SIZE,
      previousRecord: records.at(-1),
    });
    const page = await fetchQuery(user, pageDescriptor);
    records.push(...page);
    if (page.length < EXPORT_PAGE_SIZE) return records;
  }
}

/** One-time reads of a descriptor: `fetchQuery` for a document, list or aggregate, `fetchAllPages` for an export. */
export default function useFetchers() {
  const user = useSelector(selectUser);
  return useMemo(
    () => ({
      fetchQuery: (descriptor) => fetchQuery(user, descriptor),
      fetchAllPages: (descriptor) => fetchAllPages(user, descriptor),
    }),
    [user],
  );
}
