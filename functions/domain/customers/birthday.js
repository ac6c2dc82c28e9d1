// A birthday is `YYYY-MM-DD`, or `--MM-DD` when the year is unknown.
import { formatDay } from '../time/timeText.js';

const LEAP_YEAR = '2000';

export function splitBirthday(birthday) {
  const [year, month, dayOfMonth] = birthday.replace(/^-/, '').split('-');
  return { year, month, dayOfMonth };
}

export function joinBirthday({ year, month, dayOfMonth }) {
  return `${year || '-'}-${month}-${dayOfMonth}`;
}

/** Substitutes a leap year for an unknown one, so that 29 February is valid. */
export function toFullDate(birthday) {
  return birthday.replace(/^-/, LEAP_YEAR);
}

export function getBirthMonth(birthday) {
  return birthday ? Number(splitBirthday(birthday).month) : null;
}

export function formatBirthday(birthday) {
  return formatDay(toFullDate(birthday), splitBirthday(birthday).year ? 'd MMMM yyyy' : 'd MMMM');
}
