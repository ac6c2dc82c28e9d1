import { formatPlainAmount, getCurrencySymbol, parseAmount } from '@bluebell/functions/domain/money/amountText';
import { getCurrencyDecimals } from '@bluebell/functions/domain/money/currency';
import useSalon from '../../hooks/useSalon';
import NumericTextBox from './NumericTextBox';

/** `value` is in minor units of the business's currency. */
export default function AmountInput(props) {
  const { business } = useSalon();
  const hasDecimals = getCurrencyDecimals(business.currency) > 0;
  return (
    <NumericTextBox
      prefix={getCurrencySymbol(business)}
      inputMode={hasDecimals ? 'decimal' : 'numeric'}
      parse={(text) => parseAmount(text, business.currency)}
      format={(amount) => (hasDecimals ? formatPlainAmount(amount, business.currency) : amount.toLocaleString('en'))}
      {...props}
    />
  );
}
