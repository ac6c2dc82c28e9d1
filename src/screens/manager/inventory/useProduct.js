import { useProducts } from '../../../hooks/useCatalog';

/** One product as a query. It comes from the catalog, so it costs no read of its own. */
export default function useProduct(id) {
  const products = useProducts();
  return { ...products, data: products.data && (products.byId[id] ?? null) };
}
