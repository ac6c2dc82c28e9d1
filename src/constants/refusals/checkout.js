import { formatMoney } from '@bluebell/functions/domain/money/amountText';
import { formatCount } from '@bluebell/functions/domain/text';
import { formatDay } from '@bluebell/functions/domain/time/timeText';

function describeUnusableCard({ name, status, expiresAt }) {
  if (status === 'expired') return `${name} ended on ${formatDay(expiresAt)}. Extend it, or take another payment.`;
  return `${name} ${status === 'used_up' ? 'is used up' : 'was cancelled'}. Take another payment.`;
}

function describeShortage({ name, stock, qty }) {
  return `${name}: ${stock > 0 ? `only ${stock}` : 'none'} in stock, and this sale takes ${qty}.`;
}

export default {
  voucher_code_taken: 'Another voucher has this code. Choose a different one.',
  voucher_ends_before_start: 'Choose a last day on or after the first.',
  voucher_unknown: 'Unknown code. Check the spelling.',
  voucher_inactive: 'This voucher has been switched off.',
  voucher_not_started: ({ startsAt }) => `This voucher has not started. It works from ${formatDay(startsAt)}.`,
  voucher_expired: ({ endsAt }) => `This voucher has expired. Its last day was ${formatDay(endsAt)}.`,
  voucher_limit_reached: 'Voucher limit reached. It cannot be used again.',
  voucher_below_min_spend: ({ minSpend }, business) =>
    `This sale is below the voucher’s minimum spend of ${formatMoney(minSpend, business)}.`,
  too_many_gift_vouchers: ({ limit }) => `One sale takes at most ${limit} gift vouchers.`,

  not_for_sale: ({ name }) => `${name} is no longer sold. Remove it from the cart.`,
  performer_left: ({ name }) => `${name} no longer works here. Choose someone else.`,
  discount_exceeds_price: ({ name }) => `The discount on ${name} is more than its price.`,
  sale_too_large: 'This sale is too large. Check the prices and quantities.',
  insufficient_stock: ({ shortages }) => `${shortages.map(describeShortage).join('\n')}\nStock will go below zero.`,
  total_changed: ({ due }, business) =>
    `A price has just changed, and ${formatMoney(due, business)} is now due. Check the cart and charge again.`,

  visit_not_completed: ({ name }) => `Complete the visit for ${name} before you check it out.`,
  visit_already_invoiced: ({ name }) => `The visit for ${name} is already on an invoice. Remove it from the cart.`,
  visit_not_billable: ({ name }) =>
    `The visit for ${name} is already on an invoice, or is not completed. Remove it from the cart.`,
  visit_of_other_customer: ({ name }) => `The visit for ${name} belongs to another customer. Remove it from the cart.`,
  service_not_in_visit: ({ name }) => `${name} is no longer part of that visit. Remove it from the cart.`,

  card_needs_customer: ({ name }) => `Choose the customer who will hold ${name}.`,
  card_of_other_customer: ({ name }) => `${name} belongs to another customer. Take another payment.`,
  card_not_prepaid: ({ name }) => `${name} holds sessions, not a balance. Take another payment.`,
  card_unusable: describeUnusableCard,
  course_mismatch: ({ name }) => `That course does not cover ${name}. Take another payment.`,
  insufficient_sessions: ({ name, remaining }) => `${name} has only ${formatCount(remaining, 'session')} left.`,
  insufficient_balance: ({ name, remaining }, business) => `${name} has only ${formatMoney(remaining, business)} left.`,
  prepaid_not_applicable: ({ limit }, business) =>
    `A balance cannot buy a prepaid card or gift voucher, so it can pay at most ${formatMoney(limit, business)} here.`,
  no_prepaid_balance: 'No balance can pay for this. Add a gift voucher, or choose another way to pay.',

  sale_overpaid: ({ due }, business) =>
    `That is more than the ${formatMoney(due, business)} due, and only cash gives change.`,
  debt_needs_customer: ({ debt }, business) =>
    `${formatMoney(debt, business)} is still to pay. Choose a customer to leave it as debt.`,
  tip_not_covered: 'The cash received does not cover the tip.',

  parked_cart_gone: 'This parked cart was charged or deleted at another till. Check Invoices, then clear the cart.',
  too_many_parked_carts: ({ limit }) => `${limit} carts are parked already. Charge or delete one first.`,
};
