import QueryScreen from '../../../components/frame/QueryScreen';
import Skeleton from '../../../components/Skeleton';
import ProductDetail from './ProductDetail';
import useProduct from './useProduct';

export default function ProductScreen({ id }) {
  const productQuery = useProduct(id);
  return (
    <QueryScreen title="Product" query={productQuery} skeleton={<Skeleton blockHeights={[110, 70, 52]} />}>
      {(product) => <ProductDetail product={product} />}
    </QueryScreen>
  );
}
