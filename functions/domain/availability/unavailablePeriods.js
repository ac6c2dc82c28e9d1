import { getWeekday } from '../time/days.js';
import { MINUTES_PER_DAY } from '../time/durations.js';

const WHOLE_DAY = { startMinute: 0, endMinute: MINUTES_PER_DAY };

/** Hours that were never set restrict nothing; a weekday without hours is unavailable throughout. */
function listPeriodsOutside(hoursByWeekday, weekday, kind) {
  if (!hoursByWeekday) return [];
  const hours = hoursByWeekday[weekday];
  if (!hours) return [{ kind, ...WHOLE_DAY }];
  return [
    { kind, startMinute: 0, endMinute: hours.startMinute },
    { kind, startMinute: hours.endMinute, endMinute: MINUTES_PER_DAY },
  ].filter((period) => period.startMinute < period.endMinute);
}

function listClosedPeriods(business, day) {
  if (business.closedDays.includes(day)) return [{ kind: 'closed', ...WHOLE_DAY }];
  return listPeriodsOutside(business.openingHours, getWeekday(day), 'closed');
}

/**
 * Lists when a staff member does not work on `day`, as `{ kind, startMinute, endMinute }` in local time.
 * `kind` is `closed`, `time_off`, `off_duty` or `break`. Periods may overlap.
 */
export function listUnavailablePeriods({ business, schedules, timeOff }, staffId, day) {
  const weekday = getWeekday(day);
  const workingHours = schedules.find((schedule) => schedule.id === staffId)?.workingHours;
  const breaks = workingHours?.[weekday]?.breaks ?? [];
  const absences = timeOff.filter((absence) => absence.staffId === staffId && absence.occupiedDays.includes(day));
  return [
    ...listClosedPeriods(business, day),
    ...absences.map(({ hours, note }) => ({ kind: 'time_off', note, ...(hours ?? WHOLE_DAY) })),
    ...listPeriodsOutside(workingHours, weekday, 'off_duty'),
    ...breaks.map((period) => ({ kind: 'break', ...period })),
  ];
}
