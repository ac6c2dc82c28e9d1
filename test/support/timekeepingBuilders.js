/** Adds a shift as the owner and returns its id. `clockIn` and `clockOut` are ISO 8601 strings with an offset. */
export async function addShift(salon, { staffId = salon.staff.practitioner.id, clockIn, clockOut }) {
  const input = { staffId, ...parseShiftTimes({ clockIn, clockOut }), reason: 'Forgot to clock' };
  const { id } = await salon.runCommand('saveTimeEntry', input);
  return id;
}

export async function correctShift(salon, id, times) {
  const { staffId } = await salon.getRecord('timeEntries', id);
  return salon.runCommand('saveTimeEntry', { id, staffId, ...parseShiftTimes(times), reason: 'Wrong time' });
}

/** Sends a clock event of the practitioner that was made at `time`, an ISO 8601 string. */
export function recordClockEvent(salon, direction, time, options) {
  const input = { staffId: salon.staff.practitioner.id, direction, at: Date.parse(time) };
  return salon.runCommand('recordClockEvent', input, { as: 'practitioner', ...options });
}

function parseShiftTimes({ clockIn, clockOut }) {
  return { clockIn: Date.parse(clockIn), clockOut: clockOut ? Date.parse(clockOut) : null };
}
