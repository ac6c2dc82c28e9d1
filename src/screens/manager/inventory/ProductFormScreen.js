import QueryScreen from '../../../components/frame/QueryScreen';
import { useProducts } from '../../../hooks/useCatalog';
import { getRecordQuery } from '../../../utils/recordQuery';
import ProductForm from './ProductForm';

export default function ProductFormScreen({ id }) {
  const productQuery = getRecordQuery(useProducts(), id);
  if (!id) return <ProductForm />;
  return (
    <QueryScreen title="Edit product" isNarrow query={productQuery}>
      {(product) => <ProductForm product={product} />}
    </QueryScreen>
  );
}
