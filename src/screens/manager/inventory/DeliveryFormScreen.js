import { receiveStockSchema } from '@bluebell/functions/domain/inventory/schemas';
import { sumBy } from 'remeda';
import AmountRow from '../../../components/AmountRow';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ChipGroup from '../../../components/ChipGroup';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import Labeled from '../../../components/form/Labeled';
import Grid from '../../../components/Grid';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useProducts } from '../../../hooks/useCatalog';
import useCommandForm from '../../../hooks/useCommandForm';
import useDisclosure from '../../../hooks/useDisclosure';
import { getVisibleError } from '../../../hooks/useForm';
import useSalon from '../../../hooks/useSalon';
import { toOptions } from '../../../utils/options';
import DeliveryLineFields from './DeliveryLineFields';
import ProductPickerSheet from './ProductPickerSheet';

const ACCOUNT_OPTIONS = [{ value: null, label: 'No' }, ...toOptions({ drawer: 'From drawer', bank: 'From bank' })];

const createLine = (productId) => ({ productId, qty: null, totalCost: null });

export default function DeliveryFormScreen({ productId }) {
  const { formatMoney } = useSalon();
  const { replaceScreen } = useAppNavigation();
  const products = useProducts();
  const productSheet = useDisclosure();
  const form = useCommandForm({
    command: 'receiveStock',
    schema: receiveStockSchema,
    initialValues: { lines: productId ? [createLine(productId)] : [], supplier: '', account: null, note: '' },
    successMessage: 'Stock received',
    onSaved: ({ id }) => replaceScreen('Delivery', { id }),
  });

  const { lines, account } = form.values;
  const setLines = (newLines) => form.setFieldValue('lines', newLines);

  return (
    <FormScreen
      title="Receive stock"
      subtitle="What arrived, and what it cost"
      form={form}
      submit={{ label: 'Save delivery' }}
    >
      <Card title="Products">
        {lines.map((line, index) => (
          <DeliveryLineFields
            key={line.productId}
            index={index}
            product={products.byId[line.productId]}
            onRemove={() => setLines(lines.filter((other) => other !== line))}
          />
        ))}
        <Labeled error={getVisibleError(form, 'lines')}>
          <Button label="Add product" icon="add" variant="secondary" isCompact onPress={productSheet.open} />
        </Labeled>
        <AmountRow label="Total" value={formatMoney(sumBy(lines, (line) => line.totalCost || 0))} isTotal />
      </Card>
      <Card>
        <Grid>
          <Field name="supplier" label="Supplier" placeholder="Optional" autoCapitalize="words" />
          <Field
            name="account"
            label="Record as an expense"
            hint={account ? 'The total goes into the cash book as an expense.' : 'The cash book is not changed.'}
            as={ChipGroup}
            options={ACCOUNT_OPTIONS}
          />
        </Grid>
        <Field name="note" label="Note" placeholder="The supplier’s invoice number…" />
      </Card>
      {productSheet.isOpen && (
        <ProductPickerSheet
          excludedIds={lines.map((line) => line.productId)}
          isLowStockFirst
          onSelect={(id) => setLines([...lines, createLine(id)])}
          onClose={productSheet.close}
        />
      )}
    </FormScreen>
  );
}
