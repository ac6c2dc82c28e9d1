import { isPlainObject } from 'remeda';
import { z } from 'zod';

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
