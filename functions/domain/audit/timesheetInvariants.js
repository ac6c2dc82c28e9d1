import { isDeepEqual } from 'remeda';
import { compareCounts } from './mismatches.js';

function indexEntries({ shifts, payAdjustments, payroll } = {}) {
  return { ...shifts, ...payAdjustments, payroll };
}

/** Compares a member's part of each stored timesheet of a month with `rebuiltFields`. Any of them may be undefined. */
export function listTimesheetMismatches(storedFieldsList, rebuiltFields) {
  const expectedById = indexEntries(rebuiltFields);
  const storedIndexes = storedFieldsList.map((fields) => indexEntries(fields));
  const wrongIds = Object.keys(Object.assign({}, expectedById, ...storedIndexes)).filter((id) =>
    storedIndexes.some((storedById) => !isDeepEqual(storedById[id], expectedById[id])),
  );
  return compareCounts('wrongEntries', { stored: wrongIds.length, expected: 0 });
}
