import { z } from 'zod';
import { countDaysBetween } from '../time/days.js';

/** A zod check that `fromDay` to `toDay` is in order and spans at most `maxDayCount` days. */
export function checkDayRange(maxDayCount) {
  return z.superRefine(({ fromDay, toDay }, context) => {
    const dayCount = countDaysBetween(fromDay, toDay) + 1;
    const addIssue = (message) => context.addIssue({ code: 'custom', path: ['toDay'], message });
    if (dayCount < 1) addIssue('End on or after the first day');
    if (dayCount > maxDayCount) addIssue(`Cover at most ${maxDayCount} days`);
  });
}
