import { audienceSchema } from '@bluebell/functions/domain/campaigns/schemas';
import { useEffect, useState } from 'react';
import { isDeepEqual } from 'remeda';
import useCachedCommandQuery from '../../../hooks/useCachedCommandQuery';

// A preview takes dozens of reads or more, so it waits until typing has paused.
const DEBOUNCE_MS = 300;

/** A query for the server's summary of the audience, or null while `filter` is incomplete. */
export default function useAudience({ channel, filter }) {
  const [debouncedFilter, setDebouncedFilter] = useState(filter);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedFilter(filter), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [filter]);

  const isValid = audienceSchema.safeParse({ channel, filter }).success;
  const isSettled = isDeepEqual(filter, debouncedFilter);
  const query = useCachedCommandQuery('previewAudience', isValid && isSettled && { channel, filter });
  return isValid ? query : null;
}
