import { isMoneyMethod } from '@bluebell/functions/domain/posting/accounts';
import AmountRow from '../../../components/AmountRow';
import Card from '../../../components/Card';
import ChipGroup from '../../../components/ChipGroup';
import Labeled from '../../../components/form/Labeled';
import { MONEY_METHOD_OPTIONS } from '../../../constants/moneyLabels';
import useSalon from '../../../hooks/useSalon';
import CashPayment from './CashPayment';
import PrepaidPayment from './PrepaidPayment';
import SplitPayment from './SplitPayment';
import useTill from './useTill';

const FIELDS_BY_MODE = { cash: CashPayment, prepaid: PrepaidPayment, split: SplitPayment };

export default function PaymentDetails({ onChange }) {
  const { formatMoney } = useSalon();
  const { cart, preview } = useTill();
  const { payment, tip } = cart;
  const { sale } = preview;
  const ModeFields = FIELDS_BY_MODE[payment.mode];
  if (!ModeFields) return null;

  return (
    <Card>
      <ModeFields payment={payment} onChange={onChange} />
      {tip && !isMoneyMethod(payment.mode) && (
        <Labeled label={`The tip of ${formatMoney(tip.amount)} is paid on top by`}>
          <ChipGroup
            label="Tip paid by"
            options={MONEY_METHOD_OPTIONS}
            value={payment.tipMethod}
            onChange={(tipMethod) => onChange({ tipMethod })}
          />
        </Labeled>
      )}
      {sale?.change > 0 && <AmountRow label="Change" value={formatMoney(sale.change)} color="success" isTotal />}
      {sale?.debt > 0 && <AmountRow label="Left as debt" value={formatMoney(sale.debt)} color="danger" isTotal />}
    </Card>
  );
}
