import { sumBy } from 'remeda';
import useCachedAsyncResult from '../../../hooks/useCachedAsyncResult';
import { useProducts } from '../../../hooks/useCatalog';
import useDebtAges from '../../../hooks/useDebtAges';
import useFetchers from '../../../hooks/useFetchers';
import useSalon from '../../../hooks/useSalon';
import { ACTIVE_CARD_VALUE_QUERY, buildLapsedCardValueQuery } from '../../../services/queries/reports';
import { combineQueries } from '../../../utils/combineQueries';

function useUnusedCardValue() {
  const { today } = useSalon();
  const { fetchQuery } = useFetchers();
  return useCachedAsyncResult(`unusedCardValue/${today}`, async () => {
    const [active, lapsed] = await Promise.all(
      [ACTIVE_CARD_VALUE_QUERY, buildLapsedCardValueQuery(today)].map(fetchQuery),
    );
    return active.unusedValue - lapsed.unusedValue;
  });
}

/** A query for the figures that describe today, whatever the range: `{ debt, debtAges, stockValue, unusedCardValue }`. */
export default function useCurrentTotals() {
  const query = combineQueries({
    debtAges: useDebtAges(),
    products: useProducts(),
    unusedCardValue: useUnusedCardValue(),
  });
  if (!query.data) return query;

  const { debtAges, products, unusedCardValue } = query.data;
  const debt = sumBy(debtAges, (bucket) => bucket.amount);
  const stockValue = sumBy(products, (product) => product.stockValue);
  return { ...query, data: { debt, debtAges, stockValue, unusedCardValue } };
}
