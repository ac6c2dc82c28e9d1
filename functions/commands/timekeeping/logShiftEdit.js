import { formatDay } from '../../domain/time/timeText.js';
import { getDay } from '../../domain/time/zonedTime.js';
import { logActivity } from '../../pipeline/logActivity.js';

export function logShiftEdit(context, { verb, shift, member }) {
  const day = getDay(shift.clockIn, context.business.timezone);
  logActivity(context, {
    action: 'shift',
    summary: `${verb} the shift of ${member.name} on ${formatDay(day)}`,
    reason: context.input.reason,
    source: { kind: 'shift', id: shift.id },
  });
}
