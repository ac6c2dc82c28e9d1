import { formatMoney } from '@bluebell/functions/domain/money/amountText';
import { formatCount } from '@bluebell/functions/domain/text';

export default {
  invalid_phone: 'Check the number. For another country, start with + and its code.',
  customer_has_debt: ({ debt }, business) =>
    `This customer owes ${formatMoney(debt, business)}. Collect the debt first.`,
  customer_has_active_cards: ({ cardCount }) =>
    `This customer holds ${formatCount(cardCount, 'active card')}. Use, refund or hand over what is left first.`,
};
