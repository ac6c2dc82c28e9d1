import { formatMoney } from '@bluebell/functions/domain/money/amountText';

export default {
  invoice_void: 'This invoice is void, so nothing on it can change.',
  invoice_has_refund: 'This invoice has a refund, so it cannot be voided. Refund the rest of it instead.',
  sold_card_used: ({ name }) => `“${name}” has been used since this sale. Refund its unused part instead.`,
  line_not_found: 'That item is not on this invoice. Go back and choose again.',
  line_refunded: ({ name }) => `${name} has a refund, so who did it can no longer change.`,
  invalid_refund_quantity: ({ name, refundableQty }) => `You can refund up to ${refundableQty} of ${name}.`,
  performer_unchanged: 'They already have this item. Choose someone else.',
  payment_not_found: 'That payment has already been changed or paid back.',
  method_unchanged: 'Choose a different method from the one recorded.',
  exceeds_debt: ({ debt }, business) =>
    debt > 0 ? `That is more than is owed. Enter ${formatMoney(debt, business)} or less.` : 'Nothing is owed any more.',
  card_empty: ({ name }) => `Nothing is left on “${name}”.`,
  card_has_sale: 'This card was sold here. Refund its unused part, or void its sale.',
  card_holder_unchanged: 'They already hold this card. Choose someone else.',
  card_is_gift: 'A gift voucher belongs to whoever has its code, so just pass the code on.',
  card_never_expires: 'This card has no end date, so it needs no extension.',
  expiry_too_early: 'Choose a day after the card’s current end, and not in the past.',
};
