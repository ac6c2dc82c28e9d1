import { QUANTITY_DECIMALS } from '@bluebell/functions/domain/quantity';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Field from '../../../components/form/Field';
import NumberInput from '../../../components/form/NumberInput';
import Grid from '../../../components/Grid';
import IconButton from '../../../components/IconButton';
import { useProducts } from '../../../hooks/useCatalog';
import useDisclosure from '../../../hooks/useDisclosure';
import useFormField from '../../../hooks/useFormField';
import ProductPickerSheet from '../../manager/inventory/ProductPickerSheet';

/** Edits the form's `consumables`. */
export default function RecipeCard() {
  const products = useProducts();
  const picker = useDisclosure();
  const { value: consumables, onChange, error } = useFormField('consumables');

  function renderConsumable({ productId }, index) {
    const { name = 'Product', unit } = products.byId[productId] ?? {};
    const removeConsumable = () => onChange(consumables.filter((other) => other.productId !== productId));
    return (
      <Field
        key={productId}
        name={`consumables.${index}.qtyPerSession`}
        label={name}
        as={NumberInput}
        decimals={QUANTITY_DECIMALS}
        suffix={unit}
        trailing={<IconButton icon="trash" label={`Remove ${name}`} variant="plain" onPress={removeConsumable} />}
      />
    );
  }

  return (
    <Card title="Used per session" action={{ label: 'Add product', icon: 'add-circle', onPress: picker.open }}>
      {consumables.length > 0 && <Grid>{consumables.map(renderConsumable)}</Grid>}
      <AppText variant="caption" color={error ? 'danger' : 'secondary'}>
        {error ?? 'Products listed here leave the stock each time the service is done.'}
      </AppText>
      {picker.isOpen && (
        <ProductPickerSheet
          excludedIds={consumables.map(({ productId }) => productId)}
          preferredKind="consumable"
          hasOpeningStock
          onSelect={(productId) => onChange([...consumables, { productId, qtyPerSession: null }])}
          onClose={picker.close}
        />
      )}
    </Card>
  );
}
