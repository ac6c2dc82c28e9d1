import { sumAmounts } from '@bluebell/functions/domain/money/arithmetic';
import { joinCaption } from '@bluebell/functions/domain/text';
import { listPrepaidCards } from '@bluebell/functions/domain/till/tender';
import { useDispatch } from 'react-redux';
import ChipGroup from '../../../components/ChipGroup';
import Labeled from '../../../components/form/Labeled';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Stack from '../../../components/Stack';
import { MONEY_METHOD_OPTIONS } from '../../../constants/moneyLabels';
import useSalon from '../../../hooks/useSalon';
import { cartActions } from '../../../store/cartSlice';
import { TEMPLATE_GROUPS } from '../../../utils/catalogDisplay';
import GiftVoucherButton from './GiftVoucherButton';
import useTill from './useTill';

const REMAINDER_OPTIONS = [...MONEY_METHOD_OPTIONS, { value: 'account', label: 'Debt' }];

export default function PrepaidPayment({ payment, onChange }) {
  const dispatch = useDispatch();
  const { formatMoney } = useSalon();
  const { facts, preview } = useTill();
  const prepaidPayments = preview.input.payments.filter(({ method }) => method === 'prepaid');
  const remainder = preview.totals.due - sumAmounts(prepaidPayments);

  function renderCard({ id, name, code, balance }) {
    const amount = sumAmounts(prepaidPayments.filter(({ customerCardId }) => customerCardId === id));
    const removeCode = () => dispatch(cartActions.removeGiftCode(code));
    return (
      <ListRow
        key={id}
        {...TEMPLATE_GROUPS[code ? 'gift' : 'prepaid'].symbol}
        title={name}
        caption={joinCaption(code, `${formatMoney(balance - amount)} left after`)}
        value={formatMoney(amount)}
        trailing={
          code ? <IconButton icon="close" label={`Remove ${name}`} variant="plain" onPress={removeCode} /> : null
        }
      />
    );
  }

  return (
    <>
      <Stack gap={0}>
        {listPrepaidCards(facts).map(renderCard)}
        <GiftVoucherButton />
      </Stack>
      {prepaidPayments.length > 0 && remainder > 0 && (
        <Labeled label={`The other ${formatMoney(remainder)}`}>
          <ChipGroup
            label="Rest paid by"
            options={REMAINDER_OPTIONS}
            value={payment.remainderMethod}
            onChange={(remainderMethod) => onChange({ remainderMethod })}
          />
        </Labeled>
      )}
    </>
  );
}
