import { parseDecimal } from '@bluebell/functions/domain/decimalText';
import NumericTextBox from './NumericTextBox';

/** A whole number, or one with up to `decimals` decimals. */
export default function NumberInput({ decimals = 0, ...props }) {
  return (
    <NumericTextBox
      inputMode={decimals > 0 ? 'decimal' : 'numeric'}
      parse={(text) => parseDecimal(text, decimals)}
      format={String}
      {...props}
    />
  );
}
