import { listBalanceChanges } from './correction.js';

describe('listBalanceChanges', () => {
  test('nets a changed amount on one account', () => {
    const original = { type: 'expense', account: 'drawer', amount: 1500 };

    expect(listBalanceChanges({ original, replacement: { ...original, amount: 150 } })).toEqual([
      { account: 'drawer', amount: 1350 },
    ]);
  });

  test('returns a reversed transfer and its fee to the source account', () => {
    const original = { fromAccount: 'terminal', toAccount: 'bank', amount: 1000, fee: 20 };

    expect(listBalanceChanges({ original, replacement: null })).toEqual([
      { account: 'bank', amount: -980 },
      { account: 'terminal', amount: 1000 },
    ]);
  });
});
