import { z } from 'zod';
import { serviceIdsSchema } from '../appointments/schemas.js';
import { allowBlank, customerIdSchema, daySchema, idSchema, noteSchema } from '../fieldSchemas.js';
import { checkDayRange } from '../schemaChecks.js';
import { DAY_PARTS } from './matches.js';

const MAX_WAITING_DAYS = 92;

export const saveWaitlistEntrySchema = z
  .strictObject({
    id: allowBlank(idSchema),
    customerId: customerIdSchema,
    serviceIds: serviceIdsSchema,
    staffId: allowBlank(idSchema),
    fromDay: daySchema,
    toDay: daySchema,
    dayPart: allowBlank(z.enum(Object.keys(DAY_PARTS), 'Choose a time of day')),
    note: allowBlank(noteSchema),
  })
  .check(checkDayRange(MAX_WAITING_DAYS));
