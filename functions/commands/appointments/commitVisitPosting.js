import { formatDateTime } from '../../domain/time/timeText.js';
import { commitPosting } from '../../pipeline/commitPosting.js';

/** Commits `posting` with `appointment` as its source, and resolves to the ids of its stock moves. */
export async function commitVisitPosting(context, appointment, { stockMoves = [], ...posting }) {
  const { store, business } = context;
  const label = `Visit on ${formatDateTime(appointment.start, business.timezone)}`;
  const identifiedMoves = stockMoves.map((move) => ({ ...move, id: store.createId() }));
  await commitPosting(context, {
    ...posting,
    source: { kind: 'appointment', id: appointment.id, label },
    stockMoves: identifiedMoves,
  });
  return identifiedMoves.map((move) => move.id);
}
