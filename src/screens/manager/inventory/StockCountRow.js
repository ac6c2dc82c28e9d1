import { getCountDifference } from '@bluebell/functions/domain/inventory/stockCount';
import { formatQuantity, QUANTITY_DECIMALS } from '@bluebell/functions/domain/quantity';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Labeled from '../../../components/form/Labeled';
import NumberInput from '../../../components/form/NumberInput';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import { SPACE } from '../../../constants/layout';
import useFormField from '../../../hooks/useFormField';

function getDifferenceBadge(line, unit) {
  const difference = getCountDifference(line);
  if (difference === 0) return { label: 'Matches', hue: 'green' };
  const quantityText = formatQuantity(Math.abs(difference), unit);
  return difference < 0
    ? { label: `${quantityText} short`, hue: 'red' }
    : { label: `${quantityText} over`, hue: 'orange' };
}

export default function StockCountRow({ product }) {
  const { value: lines, onChange: setLines } = useFormField('lines');
  const lineIndex = lines.findIndex(({ productId }) => productId === product.id);
  const { error } = useFormField(`lines.${lineIndex}.countedQty`);
  const line = lines[lineIndex];

  function handleChange(countedQty) {
    const otherLines = lines.filter((other) => other !== line);
    const countedLine = { productId: product.id, expectedQty: product.stock, countedQty };
    setLines(countedQty === null ? otherLines : [...otherLines, countedLine]);
  }

  return (
    <Row style={styles.row}>
      <Stack gap={2} fill>
        <AppText variant="rowTitle">{product.name}</AppText>
        <Row wrap>
          <AppText variant="caption" color="secondary">
            {`Expected ${formatQuantity(line?.expectedQty ?? product.stock, product.unit)}`}
          </AppText>
          {Number.isFinite(line?.countedQty) && <Badge {...getDifferenceBadge(line, product.unit)} />}
        </Row>
      </Stack>
      <Labeled error={error} style={styles.input}>
        <NumberInput
          label={`Counted ${product.name}`}
          decimals={QUANTITY_DECIMALS}
          suffix={product.unit}
          value={line?.countedQty}
          error={error}
          onChange={handleChange}
        />
      </Labeled>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
  input: { width: 128 },
});
