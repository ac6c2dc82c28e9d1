import { shiftDay } from '../model/calendar.js';
import { COUNTS_AS_BY_CATEGORY } from '../model/cashBook.js';

const MAX_RECURRING_ENTRIES = 3;

function generateEntryFields(_state, random) {
  return {
    type: random.pickOne(['revenue', 'expense']),
    category: random.pickOne(Object.keys(COUNTS_AS_BY_CATEGORY)),
    amount: random.nextAmount(),
    account: random.nextAccount(),
  };
}

function generateTransferFields(state, random) {
  const [fromAccount, toAccount] = random.pickMany(Object.keys(state.accounts), 2);
  const amount = random.nextAmount(2);
  return { fromAccount, toAccount, amount, fee: random.nextBoolean() ? random.nextInt(0, amount - 1) : 0 };
}

function createEntryGenerator(generateFields) {
  return (state, random) => ({
    ...generateFields(state, random),
    day: random.nextBoolean(0.3) ? shiftDay(state.today, random.nextInt(-4, 1)) : undefined,
  });
}

function createCorrectionGenerator(generateFields, { isTransfer }) {
  return (state, random) => {
    const entries = Object.values(state.cashEntries).filter((entry) => entry.isTransfer === isTransfer);
    const entry = random.pickRecord(entries, ({ isCorrected }) => !isCorrected);
    const replacement = random.nextBoolean(0.7) ? generateFields(state, random) : null;
    return entry && { id: entry.id, reason: 'Wrong amount', replacement };
  };
}

function generateOpeningBalance(_state, random) {
  return { [random.nextAccount()]: random.nextAmount(10) };
}

function generateClosing(state, random) {
  const expected = state.accounts.drawer;
  const counted = Math.max(0, expected + random.nextInt(-1, 1) * random.nextAmount(0.1));
  return { expected, counted, banked: random.nextBoolean() ? random.nextInt(0, counted) : 0 };
}

function generateRecurringEntry(state, random) {
  if (Object.keys(state.recurringEntries).length >= MAX_RECURRING_ENTRIES) return undefined;
  return { ...generateEntryFields(state, random), dueDay: state.today };
}

function generateOccurrence(state, random) {
  const entry = random.pickRecord(state.recurringEntries, ({ dueDay }) => dueDay <= state.today);
  return entry && { id: entry.id, dueDay: entry.dueDay };
}

export const CASH_BOOK_GENERATORS = [
  { name: 'addCashEntry', weight: 2.5, generate: createEntryGenerator(generateEntryFields) },
  { name: 'transferCash', weight: 1.5, generate: createEntryGenerator(generateTransferFields) },
  {
    name: 'correctCashEntry',
    weight: 1,
    generate: createCorrectionGenerator(generateEntryFields, { isTransfer: false }),
  },
  {
    name: 'correctCashTransfer',
    weight: 1,
    generate: createCorrectionGenerator(generateTransferFields, { isTransfer: true }),
  },
  { name: 'saveOpeningBalances', weight: 0.7, generate: generateOpeningBalance },
  { name: 'closeDay', weight: 2, generate: generateClosing },
  { name: 'saveRecurringEntry', weight: 0.7, generate: generateRecurringEntry },
  { name: 'postRecurringEntry', weight: 2, generate: generateOccurrence },
].map((generator) => ({ ...generator, isFrontDesk: true }));
