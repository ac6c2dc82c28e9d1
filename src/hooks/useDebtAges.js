import { listDebtAgeBuckets } from '@bluebell/functions/domain/debts/debtAges';
import useCachedAsyncResult from './useCachedAsyncResult';
import useFetchers from './useFetchers';
import useSalon from './useSalon';

/** A query for what customers owe today: `[{ label, amount, count }]` by age. It aggregates, and reads no invoice. */
export default function useDebtAges() {
  const { today } = useSalon();
  const { fetchQuery } = useFetchers();

  async function fetchBucket({ label, where }) {
    const { debt, count } = await fetchQuery({ collection: 'invoices', where, sumFields: ['debt'] });
    return { label, amount: debt, count };
  }

  return useCachedAsyncResult(`debtAges/${today}`, () => Promise.all(listDebtAgeBuckets(today).map(fetchBucket)));
}
