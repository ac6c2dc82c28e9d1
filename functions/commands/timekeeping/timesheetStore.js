import { mergeAll, mergeDeep } from 'remeda';
import { listTimesheetHeaders, listTimesheetIds } from '../../domain/timekeeping/timesheets.js';

/** Merges each of `copies`, `{ staffId, month, fields }`, into its timesheets, with one write per timesheet. */
export function writeTimesheets(store, copies) {
  const changesById = {};
  for (const copy of copies) {
    for (const { id, ...header } of listTimesheetHeaders(copy)) {
      changesById[id] = mergeDeep(changesById[id] ?? header, { members: { [copy.staffId]: copy.fields } });
    }
  }
  for (const [id, changes] of Object.entries(changesById)) store.merge('timesheets', id, changes);
}

/** Resolves to `{ staffId: fields }` of one member or, without a `staffId`, of everyone. See `unpackMemberMonth`. */
export async function loadTimesheetMembers(store, { staffId, month }) {
  const timesheets = await Promise.all(listTimesheetIds({ staffId, month }).map((id) => store.get('timesheets', id)));
  return mergeAll(timesheets.map((timesheet) => timesheet?.members ?? {}));
}
