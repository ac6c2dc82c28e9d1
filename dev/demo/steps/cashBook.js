import { addDays, countDaysBetween } from '../../../functions/domain/time/days.js';
import { saveRecords } from '../saveRecords.js';

const DRAWER_FLOAT = 20_000;
const CARD_FEE_RATE = 0.018;

const createExpense = (category, amount, fields) => ({
  type: 'expense',
  category,
  amount,
  account: 'drawer',
  ...fields,
});
const LAUNDRY = createExpense('Laundry', 4800, { counterparty: 'Towel service' });
const CHAIR_HIRE = {
  type: 'revenue',
  category: 'Room or chair hire',
  amount: 25_000,
  account: 'bank',
  counterparty: 'Nina’s Brows',
};

const ENTRY_BY_DAYS_AGO = {
  18: createExpense('Marketing', 15_000, { account: 'bank', counterparty: 'Town Gazette' }),
  14: LAUNDRY,
  12: createExpense('Utilities', 21_400, { account: 'bank', counterparty: 'City Power' }),
  9: createExpense('Supplies', 3650, { counterparty: 'Corner Market', note: 'Candles and tissues' }),
  7: LAUNDRY,
  5: CHAIR_HIRE,
  4: createExpense('Repairs', 12_000, { account: 'bank', counterparty: 'Ace Plumbing', note: 'Basin tap' }),
  2: createExpense('Refreshments', 1890, { counterparty: 'Leaf & Bean' }),
};
const COUNT_DIFFERENCE_BY_DAYS_AGO = { 15: 0, 8: 0, 4: 200, 3: 0, 2: -500, 1: 0 };
const PAYOUT_DAYS_AGO = [10, 3];

function runAsManager(salon, commandName, input) {
  return salon.runCommand(commandName, input, { as: 'manager' });
}

async function getBalance(salon, account) {
  return (await salon.getRecord('totals', 'balances')).accounts[account];
}

async function payOutTerminal(salon) {
  const amount = await getBalance(salon, 'terminal');
  await salon.runCommand('transferCash', {
    fromAccount: 'terminal',
    toAccount: 'bank',
    amount,
    fee: Math.round(amount * CARD_FEE_RATE),
  });
}

async function closeDay(salon, difference) {
  const counted = Math.max(0, (await getBalance(salon, 'drawer')) + difference);
  await runAsManager(salon, 'closeDay', { counted, banked: Math.max(0, counted - DRAWER_FLOAT) });
}

export async function setUp(salon) {
  await salon.runCommand('saveOpeningBalances', { drawer: DRAWER_FLOAT, bank: 1_850_000 });
  const dueIn = (dayCount) => ({ account: 'bank', dueDay: addDays(salon.today, dayCount) });
  await saveRecords(salon, 'saveRecurringEntry', {
    rent: createExpense('Rent', 180_000, { counterparty: 'Elm Street Estates', ...dueIn(0) }),
    insurance: createExpense('Insurance', 14_500, { counterparty: 'Harbor Mutual', ...dueIn(12) }),
    chairHire: { ...CHAIR_HIRE, ...dueIn(25) },
  });
}

export async function runPastDay(salon, day) {
  const daysAgo = countDaysBetween(day, salon.today);
  if (daysAgo in ENTRY_BY_DAYS_AGO) await runAsManager(salon, 'addCashEntry', ENTRY_BY_DAYS_AGO[daysAgo]);
  if (PAYOUT_DAYS_AGO.includes(daysAgo)) await payOutTerminal(salon);

  salon.setClock(day, 20 * 60 + 5);
  if (daysAgo in COUNT_DIFFERENCE_BY_DAYS_AGO) await closeDay(salon, COUNT_DIFFERENCE_BY_DAYS_AGO[daysAgo]);
}

export async function runToday(salon) {
  salon.setClock(salon.today, 8 * 60 + 40);
  const { id } = await runAsManager(salon, 'addCashEntry', { ...LAUNDRY, amount: 8400 });

  salon.setClock(salon.today, 8 * 60 + 45);
  await runAsManager(salon, 'correctCashEntry', { id, reason: 'Typed 84 for 48', replacement: LAUNDRY });
}
