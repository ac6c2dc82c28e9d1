import QueryScreen from '../../../components/frame/QueryScreen';
import ProductForm from './ProductForm';
import useProduct from './useProduct';

export default function ProductFormScreen({ id }) {
  const productQuery = useProduct(id);
  if (!id) return <ProductForm />;
  return (
    <QueryScreen title="Edit product" isNarrow query={productQuery}>
      {(product) => <ProductForm product={product} />}
    </QueryScreen>
  );
}
