import { recordConsumablesSchema } from '@bluebell/functions/domain/appointments/schemas';
import { formatQuantity, QUANTITY_DECIMALS } from '@bluebell/functions/domain/quantity';
import { sortBy } from 'remeda';
import Button from '../../../../components/Button';
import Field from '../../../../components/form/Field';
import FormSheet from '../../../../components/form/FormSheet';
import NumberInput from '../../../../components/form/NumberInput';
import IconButton from '../../../../components/IconButton';
import OptionSheet from '../../../../components/overlay/OptionSheet';
import { useProducts } from '../../../../hooks/useCatalog';
import useCommandForm from '../../../../hooks/useCommandForm';
import useDisclosure from '../../../../hooks/useDisclosure';

export default function ConsumablesSheet({ appointmentId, consumables, onClose }) {
  const products = useProducts();
  const productSheet = useDisclosure();
  const form = useCommandForm({
    command: 'recordConsumables',
    schema: recordConsumablesSchema,
    initialValues: { id: appointmentId, consumables },
    successMessage: 'Consumables recorded',
    onSaved: onClose,
  });
  const lines = form.values.consumables;
  const setLines = (newLines) => form.setFieldValue('consumables', newLines);

  const unusedProducts = products.active.filter(({ id }) => lines.every((line) => line.productId !== id));
  const options = sortBy(unusedProducts, (product) => product.kind !== 'consumable').map((product) => ({
    value: product.id,
    label: product.name,
    caption: `${formatQuantity(product.stock, product.unit)} in stock`,
  }));

  function renderLine(line, index) {
    const { name, unit } = products.byId[line.productId];
    const removeLine = () => setLines(lines.filter((other) => other !== line));
    return (
      <Field
        key={line.productId}
        name={`consumables.${index}.qty`}
        label={name}
        as={NumberInput}
        decimals={QUANTITY_DECIMALS}
        suffix={unit}
        trailing={<IconButton icon="trash" label={`Remove ${name}`} variant="plain" onPress={removeLine} />}
      />
    );
  }

  return (
    <FormSheet
      title="Consumables used"
      subtitle="These replace the services’ usual amounts."
      form={form}
      submit={{ label: 'Save consumables' }}
      onClose={onClose}
    >
      {lines.map(renderLine)}
      <Button variant="secondary" isCompact icon="add" label="Add a product" onPress={productSheet.open} />
      {productSheet.isOpen && (
        <OptionSheet
          title="Choose a product"
          options={options}
          emptyMessage="There are no other products."
          onSelect={(productId) => setLines([...lines, { productId, qty: null }])}
          onClose={productSheet.close}
        />
      )}
    </FormSheet>
  );
}
