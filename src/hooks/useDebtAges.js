import { listDebtAgeBuckets } from '@bluebell/functions/domain/debts/debtAges';
import useAsyncResult from './useAsyncResult';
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

  return useAsyncResult(today, () => Promise.all(listDebtAgeBuckets(today).map(fetchBucket)));
}
