import { assertBalanced } from '../domain/posting/assertBalanced.js';
import { applyCardMove, getRemainingUnits } from '../domain/posting/cardBalance.js';
import { completePosting } from '../domain/posting/completePosting.js';
import { sumDayTotals } from '../domain/posting/dayTotals.js';
import { sumRunningTotals } from '../domain/posting/runningTotals.js';
import { applyStockMove } from '../domain/posting/stockBalance.js';

async function updateProducts(store, moves) {
  await store.getMany(
    'products',
    moves.map((move) => move.productId),
  );
  const appliedMoves = [];
  for (const move of moves) {
    const { stock, stockValue, value } = applyStockMove(await store.get('products', move.productId), move);
    store.update('products', move.productId, { stock, stockValue });
    appliedMoves.push({ ...move, value, stockAfter: stock });
  }
  return appliedMoves;
}

async function updateCards(store, moves) {
  await store.getMany(
    'cards',
    moves.map((move) => move.cardId),
  );
  const appliedMoves = [];
  for (const move of moves) {
    const card = await store.get('cards', move.cardId);
    const changedFields = applyCardMove(card, move);
    store.update('cards', card.id, changedFields);
    appliedMoves.push({ ...move, remainingAfter: getRemainingUnits({ ...card, ...changedFields }) });
  }
  return appliedMoves;
}

function incrementTotals(store, recordsByLedger) {
  for (const [day, deltas] of Object.entries(sumDayTotals(recordsByLedger))) {
    store.increment('dayTotals', day, deltas, { day });
  }
  for (const [collection, deltasById] of Object.entries(sumRunningTotals(recordsByLedger))) {
    for (const [id, deltas] of Object.entries(deltasById)) store.increment(collection, id, deltas);
  }
}

/**
 * The only writer of the ledgers, the balances derived from them and the day totals.
 * docs/data-model.md describes the shape of `posting`.
 */
export async function commitPosting({ store, caller, now, today }, posting) {
  const recordsByLedger = completePosting(posting, { now, today, staffId: caller.id });
  assertBalanced(recordsByLedger);

  const [stockMoves, cardMoves] = await Promise.all([
    updateProducts(store, recordsByLedger.stockMoves),
    updateCards(store, recordsByLedger.cardMoves),
  ]);
  for (const [ledger, records] of Object.entries({ ...recordsByLedger, stockMoves, cardMoves })) {
    records.forEach((record) => store.create(ledger, record));
  }
  incrementTotals(store, recordsByLedger);
}
