import { getMonth } from '../time/days.js';

/** Returns the member's `inactivePeriods` after a save: deactivation opens a period and reactivation closes it. */
export function planInactivePeriods({ wasActive, member, lastDay, today }) {
  if (wasActive === member.active) return member.inactivePeriods;
  if (member.active) {
    return member.inactivePeriods.map((period) => ({ ...period, returnDay: period.returnDay ?? today }));
  }
  return [...member.inactivePeriods, { lastDay: lastDay ?? today, returnDay: null }];
}

export function isEmployedOnDay(member, day) {
  if (member.startDay && day < member.startDay) return false;
  return !member.inactivePeriods.some(
    ({ lastDay, returnDay }) => lastDay < day && (returnDay === null || day < returnDay),
  );
}

/** True when at least one day of `month` lies between the member's start and end. */
export function isEmployedInMonth(member, month) {
  if (member.startDay && month < getMonth(member.startDay)) return false;
  return !member.inactivePeriods.some(
    ({ lastDay, returnDay }) => getMonth(lastDay) < month && (returnDay === null || month < getMonth(returnDay)),
  );
}
