import { isPlainObject, uniqueBy } from 'remeda';
import { z } from 'zod';
import { countDaysBetween } from './time/days.js';

/**
 * A zod check that validates the fields in `shapesByValue[input[discriminator]]`. It also runs when other
 * fields are invalid, so that a form shows all its errors at once.
 */
export function checkDependentFields(discriminator, shapesByValue) {
  const schemasByValue = new Map(Object.entries(shapesByValue).map(([value, shape]) => [value, z.object(shape)]));
  return z.superRefine(
    (input, context) => {
      const issues = schemasByValue.get(input[discriminator])?.safeParse(input).error?.issues ?? [];
      issues.forEach(({ path, message }) => context.addIssue({ code: 'custom', path, message }));
    },
    { when: ({ value }) => isPlainObject(value) },
  );
}

/** A zod check that `fromDay` to `toDay` is in order and spans at most `maxDayCount` days. */
export function checkDayRange(maxDayCount) {
  return z.superRefine(({ fromDay, toDay }, context) => {
    const dayCount = countDaysBetween(fromDay, toDay) + 1;
    const addIssue = (message) => context.addIssue({ code: 'custom', path: ['toDay'], message });
    if (dayCount < 1) addIssue('End on or after the first day');
    if (dayCount > maxDayCount) addIssue(`Cover at most ${maxDayCount} days`);
  });
}

/** A zod check that no two items of an array have the same value in `fieldName`. */
export function checkUniqueField(fieldName, message) {
  return z.refine((items) => uniqueBy(items, (item) => item[fieldName]).length === items.length, message);
}
