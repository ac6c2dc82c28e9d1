import { fromKeys } from 'remeda';
import { z } from 'zod';
import { allowBlank, createPeriodSchema, daySchema, idSchema, nameSchema, staffIdSchema } from '../fieldSchemas.js';
import { checkDayRange } from '../schemaChecks.js';
import { WEEKDAYS } from '../time/days.js';

export const MAX_BREAKS_PER_DAY = 4;
const MAX_TIME_OFF_DAYS = 366;
const MAX_SERVICES_PER_ROOM = 200;

const periodSchema = createPeriodSchema('End after the start');

function areBreaksWithinHours({ startMinute, endMinute, breaks }) {
  return breaks.every((period) => period.startMinute >= startMinute && period.endMinute <= endMinute);
}

export const workingDaySchema = periodSchema
  .safeExtend({ breaks: z.array(periodSchema).max(MAX_BREAKS_PER_DAY).default([]) })
  .refine(areBreaksWithinHours, { path: ['endMinute'], message: 'Keep breaks inside these hours' });

export const saveWorkingHoursSchema = z.strictObject({
  staffId: staffIdSchema,
  // Null means that the staff member works whenever the business is open.
  workingHours: z.strictObject(fromKeys(WEEKDAYS, () => workingDaySchema.nullable().default(null))).nullable(),
});

export const saveTimeOffSchema = z
  .strictObject({
    id: allowBlank(idSchema),
    staffId: staffIdSchema,
    fromDay: daySchema,
    toDay: daySchema,
    hours: allowBlank(periodSchema),
    note: allowBlank(nameSchema),
  })
  .check(checkDayRange(MAX_TIME_OFF_DAYS));

export const saveRoomSchema = z.strictObject({
  id: allowBlank(idSchema),
  name: nameSchema,
  serviceIds: allowBlank(
    z.array(idSchema).max(MAX_SERVICES_PER_ROOM, `Choose at most ${MAX_SERVICES_PER_ROOM} services`),
  ),
});
