import { formatPlainAmount, getCurrencySymbol, parseAmount } from '@bluebell/functions/domain/money/amountText';
import { getCurrencyDecimals } from '@bluebell/functions/domain/money/currency';
import useSalon from '../../hooks/useSalon';
import NumericTextBox from './NumericTextBox';

// Unlike a comma, this cannot be a decimal mark, so it is safe to ignore wherever an edit leaves it.
const GROUP_SEPARATOR = '\u00a0';

function formatGroupedAmount(amount) {
  return amount.toLocaleString('en').replaceAll(',', GROUP_SEPARATOR);
}

/** `value` is in minor units of the business's currency. */
export default function AmountInput(props) {
  const { business } = useSalon();
  const hasDecimals = getCurrencyDecimals(business.currency) > 0;
  return (
    <NumericTextBox
      prefix={getCurrencySymbol(business)}
      inputMode={hasDecimals ? 'decimal' : 'numeric'}
      parse={(text) => parseAmount(text.replaceAll(GROUP_SEPARATOR, ''), business.currency)}
      format={(amount) => (hasDecimals ? formatPlainAmount(amount, business.currency) : formatGroupedAmount(amount))}
      {...props}
    />
  );
}
