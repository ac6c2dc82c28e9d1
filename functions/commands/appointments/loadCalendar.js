import { chunk, unique, uniqueBy } from 'remeda';
import { buildAppointmentsQuery, buildTimeOffQuery } from '../../domain/appointments/queries.js';
import { needsRoom } from '../../domain/availability/assignRooms.js';
import { MAX_DISJUNCTION_SIZE } from '../../domain/queryConditions.js';

async function queryDays(store, buildQuery, { days, staffId }) {
  const dayChunks = chunk(unique(days), MAX_DISJUNCTION_SIZE);
  const pages = await Promise.all(dayChunks.map((dayChunk) => store.query(buildQuery({ days: dayChunk, staffId }))));
  return uniqueBy(pages.flat(), (record) => record.id);
}

/** Loads the facts that decide whether `staffIds` can perform `services` on `days`. */
export async function loadCalendar({ store, business }, { days, staffIds, services }) {
  const onlyStaffId = staffIds.length === 1 ? staffIds[0] : null;
  const [appointments, timeOff, schedules] = await Promise.all([
    queryDays(store, buildAppointmentsQuery, { days, staffId: needsRoom(services) ? null : onlyStaffId }),
    queryDays(store, buildTimeOffQuery, { days, staffId: onlyStaffId }),
    Promise.all(staffIds.map((staffId) => store.get('staffSchedules', staffId))),
  ]);
  return { business, appointments, timeOff, schedules: schedules.filter(Boolean) };
}
