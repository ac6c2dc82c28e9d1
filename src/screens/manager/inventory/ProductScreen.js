import QueryScreen from '../../../components/frame/QueryScreen';
import Skeleton from '../../../components/Skeleton';
import { useProducts } from '../../../hooks/useCatalog';
import { getRecordQuery } from '../../../utils/recordQuery';
import ProductDetail from './ProductDetail';

export default function ProductScreen({ id }) {
  const productQuery = getRecordQuery(useProducts(), id);
  return (
    <QueryScreen title="Product" query={productQuery} skeleton={<Skeleton blockHeights={[110, 70, 52]} />}>
      {(product) => <ProductDetail product={product} />}
    </QueryScreen>
  );
}
