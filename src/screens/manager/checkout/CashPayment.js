import AmountInput from '../../../components/form/AmountInput';
import Labeled from '../../../components/form/Labeled';

export default function CashPayment({ payment, onChange }) {
  const error = Number.isNaN(payment.cashReceived) ? 'Enter a valid amount' : undefined;
  return (
    <Labeled label="Cash received" hint="More gives change. Less leaves the rest as debt." error={error}>
      <AmountInput
        label="Cash received"
        placeholder="Exact amount"
        value={payment.cashReceived}
        onChange={(cashReceived) => onChange({ cashReceived })}
        error={error}
      />
    </Labeled>
  );
}
