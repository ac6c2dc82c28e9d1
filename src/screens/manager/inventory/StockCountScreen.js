import QueryScreen from '../../../components/frame/QueryScreen';
import Skeleton from '../../../components/Skeleton';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildStockCountQuery } from '../../../services/queries/inventory';
import StockCountDetail from './StockCountDetail';

export default function StockCountScreen({ id }) {
  const countQuery = useLiveQuery(buildStockCountQuery(id));
  return (
    <QueryScreen title="Stock count" isNarrow query={countQuery} skeleton={<Skeleton blockHeights={[70]} />}>
      {(stockCount) => <StockCountDetail stockCount={stockCount} />}
    </QueryScreen>
  );
}
