import { assertInteger, negate } from '../money/arithmetic.js';
import { isMoneyMethod } from './accounts.js';

function sumField(records, fieldName) {
  return records.reduce((total, record) => total + assertInteger(record[fieldName], fieldName), 0);
}

function sumByPurpose(records, purpose) {
  return sumField(
    records.filter((record) => record.purpose === purpose),
    'amount',
  );
}

function assertEqual(figures) {
  const [first, second] = Object.values(figures);
  if (first !== second) throw new Error(`Unbalanced posting: expected equal values, got ${JSON.stringify(figures)}`);
}

/** Throws when the ledgers of a completed posting disagree, which means that its plan has a bug. */
export function assertBalanced({ revenueEntries, payments, debtMoves, cardMoves, commissions, cashEntries }) {
  const lines = revenueEntries.flatMap((entry) => entry.lines);
  const moneyPayments = payments.filter((payment) => isMoneyMethod(payment.method));
  const cardPayments = payments.filter((payment) => !isMoneyMethod(payment.method));
  const prepaidPayments = payments.filter((payment) => payment.method === 'prepaid');
  const prepaidUses = cardMoves.filter((move) => move.cardKind === 'prepaid' && move.purpose === 'use');

  [...cashEntries, ...commissions, ...debtMoves].forEach((record) => assertInteger(record.amount));
  assertEqual({
    revenue: sumField(lines, 'revenue'),
    paymentsAndDebt: sumByPurpose(moneyPayments, 'sale') + sumByPurpose(debtMoves, 'sale'),
  });
  assertEqual({ cardPaid: sumField(lines, 'cardPaid'), cardPayments: sumField(cardPayments, 'amount') });
  assertEqual({
    prepaidPayments: sumField(prepaidPayments, 'amount'),
    balanceSpent: negate(sumField(prepaidUses, 'delta')),
  });
  assertEqual({
    collectionPayments: sumByPurpose(moneyPayments, 'collection'),
    debtCollected: negate(sumByPurpose(debtMoves, 'collection')),
  });
  assertEqual({ tipPayments: sumByPurpose(moneyPayments, 'tip'), tipsEarned: sumByPurpose(commissions, 'tip') });
}
