import { Refusal } from '@bluebell/functions/domain/refusal';
import { assertCardCovers } from '@bluebell/functions/domain/sale/cardUse';
import { normalizeGiftCode } from '@bluebell/functions/domain/sale/giftCode';
import { MAX_GIFT_VOUCHERS, voucherEntrySchema } from '@bluebell/functions/domain/sale/schemas';
import { assertVoucherApplies } from '@bluebell/functions/domain/sale/voucher';
import { useDispatch } from 'react-redux';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import useFetchers from '../../../hooks/useFetchers';
import useForm from '../../../hooks/useForm';
import { buildGiftCardsQuery, buildVoucherCodeQuery } from '../../../services/queries/checkout';
import { cartActions } from '../../../store/cartSlice';
import useTill from './useTill';

/** Takes a discount code or a gift voucher's code, since a customer hands over both as "a voucher". */
export default function VoucherSheet({ onClose }) {
  const dispatch = useDispatch();
  const { fetchQuery } = useFetchers();
  const { cart, facts, preview } = useTill();

  function applyGiftCard(card) {
    assertCardCovers(card, card.balance, facts);
    if (cart.giftCodes.length >= MAX_GIFT_VOUCHERS) {
      throw new Refusal('too_many_gift_vouchers', { limit: MAX_GIFT_VOUCHERS });
    }
    dispatch(cartActions.addGiftCode(card.code));
  }

  function applyDiscount(voucher) {
    assertVoucherApplies(voucher, preview.lines, facts.today);
    dispatch(cartActions.setVoucherCode(voucher.code));
  }

  const form = useForm({
    schema: voucherEntrySchema,
    initialValues: { voucherCode: '' },
    async onSubmit(input) {
      const { voucherCode } = voucherEntrySchema.parse(input);
      const [[voucher], [giftCard]] = await Promise.all([
        fetchQuery(buildVoucherCodeQuery(voucherCode)),
        fetchQuery(buildGiftCardsQuery([normalizeGiftCode(voucherCode)])),
      ]);
      if (giftCard) applyGiftCard(giftCard);
      else applyDiscount(voucher);
      onClose();
    },
  });

  return (
    <FormSheet title="Add a voucher" form={form} submit={{ label: 'Apply voucher' }} onClose={onClose}>
      <Field
        name="voucherCode"
        label="Voucher code"
        hint="A discount code, or the code printed on a gift voucher."
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
