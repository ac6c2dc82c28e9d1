import { buildOpenShiftsQuery } from '../../domain/timekeeping/queries.js';

// One more than needed, because one of them may be the shift that is being edited.
const ADJACENT_SHIFT_LIMIT = 2;

function loadAdjacentShifts(store, { staffId, operator, instant }) {
  return store.query({
    collection: 'timeEntries',
    where: [
      ['staffId', '==', staffId],
      ['isRemoved', '==', false],
      ['clockIn', operator, instant],
    ],
    orderBy: [['clockIn', operator === '>' ? 'asc' : 'desc']],
    limit: ADJACENT_SHIFT_LIMIT,
  });
}

async function loadOpenShiftWithSuccessors(store, staffId) {
  const [openShift] = await store.query(buildOpenShiftsQuery(staffId));
  if (!openShift) return [];
  return [openShift, ...(await loadAdjacentShifts(store, { staffId, operator: '>', instant: openShift.clockIn }))];
}

/**
 * Loads every shift of a member that a change at `instant` could collide with. Their shifts never overlap, so
 * the open shift and the adjacent ones suffice. A shift may appear twice in the result.
 */
export async function loadNearbyShifts(store, staffId, instant) {
  const shiftLists = await Promise.all([
    loadOpenShiftWithSuccessors(store, staffId),
    loadAdjacentShifts(store, { staffId, operator: '<=', instant }),
    loadAdjacentShifts(store, { staffId, operator: '>', instant }),
  ]);
  return shiftLists.flat();
}
