import { applyPercent, sumAmounts } from '@bluebell/functions/domain/money/arithmetic';
import { tipSchema } from '@bluebell/functions/domain/sale/schemas';
import { splitTip } from '@bluebell/functions/domain/sale/tips';
import { useDispatch } from 'react-redux';
import { isDeepEqual, uniqueBy } from 'remeda';
import ChipGroup from '../../../components/ChipGroup';
import AmountFieldRow from '../../../components/form/AmountFieldRow';
import AmountInput from '../../../components/form/AmountInput';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import useForm from '../../../hooks/useForm';
import { cartActions } from '../../../store/cartSlice';
import useTill from './useTill';

const PRESET_PERCENTS = [10, 15, 20];

function listPresetOptions(subtotal) {
  const options = PRESET_PERCENTS.map((percent) => ({ value: applyPercent(subtotal, percent), label: `${percent}%` }));
  return uniqueBy([{ value: 0, label: 'No tip' }, ...options], (option) => option.value);
}

export default function TipSheet({ onClose }) {
  const dispatch = useDispatch();
  const { cart, facts, preview } = useTill();
  const splitByValue = (amount) => splitTip(amount || 0, preview.lines, facts.cashierId);

  const form = useForm({
    schema: tipSchema,
    initialValues: preview.input.tip ?? { amount: null, method: cart.payment.tipMethod, shares: splitByValue(0) },
    toInput: ({ amount, method, shares }) => ({
      amount: amount ?? 0,
      method,
      shares: shares.map((share) => ({ ...share, amount: share.amount ?? 0 })),
    }),
    onSubmit({ amount, shares }) {
      // A split by value is not stored, so that it follows later changes to the cart.
      const ownShares = isDeepEqual(shares, splitByValue(amount)) ? null : shares;
      dispatch(cartActions.setTip(amount > 0 ? { amount, shares: ownShares } : null));
      onClose();
    },
  });
  const { values } = form;
  const getName = ({ staffId }) => facts.staff[staffId].name;
  const setAmount = (amount) => form.setValues({ ...values, amount, shares: splitByValue(amount) });

  function setShare(staffId, amount) {
    const shares = values.shares.map((share) => (share.staffId === staffId ? { staffId, amount } : share));
    form.setValues({ ...values, amount: sumAmounts(shares), shares });
  }

  const subtitle = `For ${values.shares.map(getName).join(' and ')}`;
  return (
    <FormSheet title="Tip" subtitle={subtitle} form={form} submit={{ label: 'Done', isWrite: false }} onClose={onClose}>
      <ChipGroup
        label="Usual tips"
        options={listPresetOptions(preview.totals.subtotal)}
        value={values.amount}
        onChange={setAmount}
      />
      <Field name="amount" label="Tip amount" as={AmountInput} onChange={setAmount} />
      {values.shares.length > 1 && (
        <AmountFieldRow>
          {values.shares.map((share, index) => (
            <Field
              key={share.staffId}
              name={`shares.${index}.amount`}
              label={getName(share)}
              as={AmountInput}
              onChange={(amount) => setShare(share.staffId, amount)}
            />
          ))}
        </AmountFieldRow>
      )}
    </FormSheet>
  );
}
