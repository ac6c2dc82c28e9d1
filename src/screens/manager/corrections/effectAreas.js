import { formatCardDelta } from '@bluebell/functions/domain/cards/cardText';
import { formatMoney, formatSignedMoney } from '@bluebell/functions/domain/money/amountText';
import { formatQuantity } from '@bluebell/functions/domain/quantity';
import { METHOD_LABELS } from '@bluebell/functions/domain/receipts/methodLabels';
import { joinCaption } from '@bluebell/functions/domain/text';

function toCardRow({ name, kind, delta, isCancelled }, business) {
  if (delta === 0) return { label: `${name} is cancelled, so nothing goes back on it` };
  return {
    label: isCancelled ? `${name} is cancelled` : name,
    value: formatCardDelta(kind, delta, business),
  };
}

/** Converts a preview's `effects` to `[{ title, icon, hue, rows: [{ label, value }] }]`, one for each area. */
export function listEffectAreas({ money, stock, cards, debt, writeOffReversed, pay }, business) {
  const toMoneyRow = (label, amount) => ({ label, value: formatSignedMoney(amount, business) });
  const moneyRows = money.map(({ method, amount }) => toMoneyRow(METHOD_LABELS[method], amount));
  const stockRows = stock.map(({ name, unit, qty }) => ({ label: name, value: `+${formatQuantity(qty, unit)}` }));
  const debtRows = [
    writeOffReversed > 0 && { label: 'Write-off undone', value: formatMoney(writeOffReversed, business) },
    debt !== 0 && toMoneyRow('Customer’s debt', debt),
  ].filter(Boolean);
  const payRows = pay.map(({ name, purpose, amount }) => toMoneyRow(joinCaption(name, purpose), amount));

  return [
    { title: 'Money', icon: 'cash', hue: 'green', rows: moneyRows },
    { title: 'Stock', icon: 'cube', hue: 'orange', rows: stockRows },
    { title: 'Cards', icon: 'gift', hue: 'pink', rows: cards.map((card) => toCardRow(card, business)) },
    { title: 'Debt', icon: 'wallet', hue: 'red', rows: debtRows },
    { title: 'Pay', icon: 'id-card', hue: 'purple', rows: payRows },
  ];
}
