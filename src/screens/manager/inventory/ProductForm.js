import { PRODUCT_DEFAULTS } from '@bluebell/functions/domain/inventory/productRecord';
import { saveProductSchema } from '@bluebell/functions/domain/inventory/schemas';
import { pick } from 'remeda';
import Card from '../../../components/Card';
import AmountInput from '../../../components/form/AmountInput';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import Grid from '../../../components/Grid';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useProducts } from '../../../hooks/useCatalog';
import useCommandForm from '../../../hooks/useCommandForm';
import { askConfirmation } from '../../../store/feedback';
import ProductKindField from './ProductKindField';
import ProductStockFields from './ProductStockFields';
import RemoveProductButton from './RemoveProductButton';

const NEW_PRODUCT = { ...PRODUCT_DEFAULTS, name: '', price: null, cost: null };

export default function ProductForm({ product = NEW_PRODUCT }) {
  const { goBack, replaceScreen } = useAppNavigation();
  const products = useProducts();

  function confirmSharedSku({ sku }) {
    const otherProduct = products.active.find((other) => other.id !== product.id && other.sku === sku.trim());
    if (!otherProduct?.sku) return true;
    return askConfirmation({
      title: 'This SKU is in use',
      message: `${otherProduct.name} has the same SKU, so a scanner cannot tell the two apart.`,
      confirmLabel: 'Save anyway',
    });
  }

  const form = useCommandForm({
    command: 'saveProduct',
    schema: saveProductSchema,
    initialValues: {
      ...pick(product, ['id', 'name', 'kind', 'sku', 'unit', 'price', 'cost', 'lowStockAt']),
      stock: null,
    },
    confirmSubmit: confirmSharedSku,
    successMessage: 'Product saved',
    onSaved: ({ id }) => (product.id ? goBack() : replaceScreen('Product', { id })),
  });
  const isRetail = form.values.kind === 'retail';

  return (
    <FormScreen
      title={product.id ? 'Edit product' : 'New product'}
      subtitle={product.id ? product.name : 'Something you sell, or use up'}
      form={form}
      submit={{ label: 'Save product' }}
    >
      <Card>
        <Field name="name" label="Name" autoFocus={!product.id} />
        <Grid>
          <ProductKindField />
          <Field name="sku" label="SKU or barcode" autoCapitalize="characters" autoCorrect={false} />
          {isRetail && <Field name="price" label="Price" as={AmountInput} />}
        </Grid>
      </Card>
      <Card title="Stock">
        <ProductStockFields hasOpeningStock={!product.id} />
      </Card>
      {product.id && product.active ? <RemoveProductButton product={product} /> : null}
    </FormScreen>
  );
}
