import { PRODUCT_DEFAULTS } from '@bluebell/functions/domain/inventory/productRecord';
import { multiplyByQuantity, QUANTITY_DECIMALS } from '@bluebell/functions/domain/quantity';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import AmountInput from '../../../components/form/AmountInput';
import Field from '../../../components/form/Field';
import NumberInput from '../../../components/form/NumberInput';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import { SPACE } from '../../../constants/layout';
import useFormField from '../../../hooks/useFormField';

// Shown while the catalog loads, or if the product is deleted while the form is open.
const UNKNOWN_PRODUCT = { ...PRODUCT_DEFAULTS, name: 'Product' };

function suggestTotalCost(product, qty) {
  return product.cost > 0 && qty > 0 ? multiplyByQuantity(product.cost, qty) : null;
}

export default function DeliveryLineFields({ index, product = UNKNOWN_PRODUCT, onRemove }) {
  const { value: line, onChange: setLine } = useFormField(`lines.${index}`);

  // The total follows the quantity until the user types a total of their own.
  function handleQuantityChange(qty) {
    const isTotalSuggested = line.totalCost === suggestTotalCost(product, line.qty);
    setLine({ ...line, qty, totalCost: isTotalSuggested ? suggestTotalCost(product, qty) : line.totalCost });
  }

  return (
    <Stack gap={SPACE.xs} role="group" aria-label={product.name}>
      <Row>
        <Stack fill>
          <AppText variant="rowTitle">{product.name}</AppText>
        </Stack>
        <IconButton icon="close" label={`Remove ${product.name}`} variant="plain" onPress={onRemove} />
      </Row>
      <Row wrap gap={SPACE.md} align="flex-start">
        <Field
          name={`lines.${index}.qty`}
          label="Quantity"
          as={NumberInput}
          decimals={QUANTITY_DECIMALS}
          suffix={product.unit}
          onChange={handleQuantityChange}
          style={styles.quantity}
        />
        <Field name={`lines.${index}.totalCost`} label="Total cost" as={AmountInput} style={styles.totalCost} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  quantity: { flexGrow: 1, flexBasis: 110 },
  // Wide enough for a ten-digit amount.
  totalCost: { flexGrow: 1, flexBasis: 170 },
});
