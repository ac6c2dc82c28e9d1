import { searchDirectory } from '@bluebell/functions/domain/customers/directory';
import { useMemo, useState } from 'react';
import useCustomerDirectory from './useCustomerDirectory';

const FIRST_PAGE_SIZE = 14;
const NEXT_PAGE_SIZE = 200;

/** The customers who match `searchText`, as a paged query, so that a keystroke finds and renders only a screenful. */
export default function useCustomerSearch(searchText) {
  const directory = useCustomerDirectory();
  const [requested, setRequested] = useState({ searchText, count: FIRST_PAGE_SIZE });
  const count = requested.searchText === searchText ? requested.count : FIRST_PAGE_SIZE;

  return useMemo(() => {
    const matches = directory.data && searchDirectory(directory.data, searchText, count + 1);
    return {
      ...directory,
      data: matches?.slice(0, count),
      hasMore: matches?.length > count,
      loadMore: () => setRequested({ searchText, count: count + NEXT_PAGE_SIZE }),
    };
  }, [count, directory, searchText]);
}
