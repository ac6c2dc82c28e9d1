import { sumQuantities } from '@bluebell/functions/domain/quantity';
import { StyleSheet } from 'react-native';
import NumberInput from '../../../components/form/NumberInput';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';

export default function QuantityStepper({ value, onChange, ...inputProps }) {
  const quantity = value || 0;
  const changeBy = (delta) => onChange(sumQuantities([quantity, delta]));
  return (
    <Row>
      <NumberInput value={value} onChange={onChange} style={styles.input} {...inputProps} />
      <IconButton
        icon="remove"
        label="One fewer"
        variant="tinted"
        disabled={quantity <= 1}
        onPress={() => changeBy(-1)}
      />
      <IconButton icon="add" label="One more" variant="tinted" onPress={() => changeBy(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
});
