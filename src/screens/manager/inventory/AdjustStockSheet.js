import { adjustStockSchema } from '@bluebell/functions/domain/inventory/schemas';
import { formatQuantity, QUANTITY_DECIMALS, sumQuantities } from '@bluebell/functions/domain/quantity';
import { joinCaption } from '@bluebell/functions/domain/text';
import AmountRow from '../../../components/AmountRow';
import ChipGroup from '../../../components/ChipGroup';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import NumberInput from '../../../components/form/NumberInput';
import useCommandForm from '../../../hooks/useCommandForm';

const DIRECTION_OPTIONS = [
  { value: -1, label: 'Take out', icon: 'remove' },
  { value: 1, label: 'Put in', icon: 'add' },
];

export default function AdjustStockSheet({ product, onClose }) {
  const { id: productId, name, stock, unit } = product;
  const form = useCommandForm({
    command: 'adjustStock',
    schema: adjustStockSchema,
    initialValues: { sign: -1, qty: null, reason: '' },
    toInput: ({ sign, qty, reason }) => ({ productId, qty: qty && sign * qty, reason }),
    successMessage: 'Stock adjusted',
    onSaved: onClose,
  });
  const stockAfter = sumQuantities([stock, form.values.sign * (form.values.qty || 0)]);

  return (
    <FormSheet
      title="Adjust stock"
      subtitle={joinCaption(name, `${formatQuantity(stock, unit)} in stock`)}
      form={form}
      submit={{ label: 'Save adjustment' }}
      onClose={onClose}
    >
      <Field name="sign" label="Change" as={ChipGroup} options={DIRECTION_OPTIONS} />
      <Field name="qty" label="Quantity" as={NumberInput} decimals={QUANTITY_DECIMALS} suffix={unit} />
      <Field name="reason" label="Reason" placeholder="Broken, expired, a tester…" />
      <AmountRow label="Stock afterwards" value={formatQuantity(stockAfter, unit)} isTotal />
    </FormSheet>
  );
}
