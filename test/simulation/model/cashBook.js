import { shiftDay, shiftMonth, toMonth } from './calendar.js';
import { moveMoney } from './state.js';

export const COUNTS_AS_BY_CATEGORY = {
  Rent: 'expense',
  Laundry: 'expense',
  'Other income': 'income',
  "Owner's money": 'neither',
};

function listEntryMoves({ type, category, amount, account }) {
  return [{ account, amount: type === 'revenue' ? amount : -amount, countsAs: COUNTS_AS_BY_CATEGORY[category] }];
}

function listTransferMoves({ fromAccount, toAccount, amount, fee = 0 }) {
  return [
    { account: fromAccount, amount: -fee, countsAs: 'expense' },
    { account: fromAccount, amount: fee - amount },
    { account: toAccount, amount: amount - fee },
  ];
}

function postEntry(state, { id, moves, day }) {
  moves.forEach((move) => moveMoney(state, { ...move, day }));
  state.cashEntries[id] = { id, moves, isTransfer: moves.length > 1 };
}

function isDayOpen(state, { day = state.today }) {
  return day === state.today || (state.lastClosedDay < day && day < state.today);
}

function createEntryRule(listMoves) {
  return {
    accepts: isDayOpen,
    apply: (state, input, { id }) => postEntry(state, { id, moves: listMoves(input), day: input.day }),
  };
}

function createCorrectionRule(listMoves) {
  return {
    accepts: (state, { id }) => !state.cashEntries[id].isCorrected,
    apply(state, { id, replacement }, result) {
      const entry = state.cashEntries[id];
      entry.moves.forEach((move) => moveMoney(state, { ...move, amount: -move.amount }));
      entry.isCorrected = true;
      if (replacement) postEntry(state, { id: result.id, moves: listMoves(replacement) });
    },
  };
}

/** A day of the month that the next month lacks falls on its last day. */
function getNextDueDay({ dueDay, dayOfMonth }) {
  const month = shiftMonth(toMonth(dueDay), 1);
  const lastDay = shiftDay(`${shiftMonth(month, 1)}-01`, -1);
  const day = `${month}-${dayOfMonth}`;
  return day < lastDay ? day : lastDay;
}

export const CASH_BOOK_RULES = {
  addCashEntry: createEntryRule(listEntryMoves),
  transferCash: createEntryRule(listTransferMoves),
  correctCashEntry: createCorrectionRule(listEntryMoves),
  correctCashTransfer: createCorrectionRule(listTransferMoves),
  saveOpeningBalances: {
    apply(state, balances) {
      for (const [account, balance] of Object.entries(balances)) {
        moveMoney(state, { account, amount: balance - state.openingBalances[account] });
        state.openingBalances[account] = balance;
      }
    },
  },
  closeDay: {
    accepts: (state, { expected }) => expected === state.accounts.drawer,
    apply(state, { counted, expected, banked }) {
      const difference = counted - expected;
      moveMoney(state, { account: 'drawer', amount: difference, countsAs: difference < 0 ? 'expense' : 'income' });
      moveMoney(state, { account: 'drawer', amount: -banked });
      moveMoney(state, { account: 'bank', amount: banked });
      state.lastClosedDay = state.today;
    },
  },
  saveRecurringEntry: {
    apply(state, input, { id }) {
      state.recurringEntries[id] = { ...input, id, dayOfMonth: input.dueDay.slice(-2) };
    },
  },
  postRecurringEntry: {
    accepts: (state, { id, dueDay }) => state.recurringEntries[id].dueDay === dueDay,
    apply(state, input, { id }) {
      const recurringEntry = state.recurringEntries[input.id];
      postEntry(state, { id, moves: listEntryMoves(recurringEntry) });
      recurringEntry.dueDay = getNextDueDay(recurringEntry);
    },
  },
};
