import { saveProductSchema } from '@bluebell/functions/domain/inventory/schemas';
import AmountInput from '../../../components/form/AmountInput';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import useCommandForm from '../../../hooks/useCommandForm';
import ProductKindField from './ProductKindField';
import ProductStockFields from './ProductStockFields';

/** `name` and `kind` are the form's initial values. */
export default function QuickAddProductSheet({ name, kind, hasOpeningStock, onAdded, onClose }) {
  const form = useCommandForm({
    command: 'saveProduct',
    schema: saveProductSchema,
    initialValues: { name, kind, unit: '', price: null, cost: null, stock: null, lowStockAt: null },
    successMessage: 'Product added to Inventory',
    onSaved: ({ id }) => onAdded(id),
  });
  return (
    <FormSheet title="New product" form={form} submit={{ label: 'Save product' }} onClose={onClose}>
      <Field name="name" label="Name" autoFocus />
      <ProductKindField />
      {form.values.kind === 'retail' && <Field name="price" label="Price" as={AmountInput} />}
      <ProductStockFields hasOpeningStock={hasOpeningStock} />
    </FormSheet>
  );
}
