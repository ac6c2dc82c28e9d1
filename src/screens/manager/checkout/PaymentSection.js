import { isMoneyMethod, MONEY_METHODS } from '@bluebell/functions/domain/posting/accounts';
import { useDispatch } from 'react-redux';
import AmountRow from '../../../components/AmountRow';
import Card from '../../../components/Card';
import ChipGroup from '../../../components/ChipGroup';
import Labeled from '../../../components/form/Labeled';
import { PAYMENT_METHOD_DISPLAY } from '../../../constants/moneyLabels';
import useSalon from '../../../hooks/useSalon';
import { cartActions } from '../../../store/cartSlice';
import { toOptions } from '../../../utils/options';
import CashPayment from './CashPayment';
import PaymentModes from './PaymentModes';
import PrepaidPayment from './PrepaidPayment';
import SplitPayment from './SplitPayment';
import useTill from './useTill';

const DETAILS_BY_MODE = { cash: CashPayment, prepaid: PrepaidPayment, split: SplitPayment };
const TIP_METHOD_OPTIONS = toOptions(PAYMENT_METHOD_DISPLAY, MONEY_METHODS);

export default function PaymentSection() {
  const dispatch = useDispatch();
  const { formatMoney } = useSalon();
  const { cart, preview } = useTill();
  const { payment, tip } = cart;
  const { sale } = preview;
  const updatePayment = (changes) => dispatch(cartActions.updatePayment(changes));
  const Details = DETAILS_BY_MODE[payment.mode];

  return (
    <>
      <PaymentModes value={payment.mode} onChange={(mode) => updatePayment({ mode })} />
      {Details && (
        <Card>
          <Details payment={payment} onChange={updatePayment} />
          {tip && !isMoneyMethod(payment.mode) && (
            <Labeled label={`The tip of ${formatMoney(tip.amount)} is paid on top by`}>
              <ChipGroup
                label="Tip paid by"
                options={TIP_METHOD_OPTIONS}
                value={payment.tipMethod}
                onChange={(tipMethod) => updatePayment({ tipMethod })}
              />
            </Labeled>
          )}
          {sale?.change > 0 && <AmountRow label="Change" value={formatMoney(sale.change)} color="success" isTotal />}
          {sale?.debt > 0 && <AmountRow label="Left as debt" value={formatMoney(sale.debt)} color="danger" isTotal />}
        </Card>
      )}
    </>
  );
}
