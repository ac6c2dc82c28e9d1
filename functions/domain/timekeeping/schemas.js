import { z } from 'zod';
import { allowBlank, createIdSchema, idSchema, instantSchema, reasonSchema } from '../fieldSchemas.js';
import { HOUR_MS } from '../time/durations.js';

const MAX_SHIFT_HOURS = 48;

export const recordClockEventSchema = z.strictObject({
  staffId: idSchema,
  direction: z.enum(['in', 'out']),
  at: instantSchema,
});

export const saveTimeEntrySchema = z
  .strictObject({
    id: allowBlank(idSchema),
    staffId: createIdSchema('Choose a person'),
    clockIn: instantSchema,
    clockOut: allowBlank(instantSchema),
    reason: reasonSchema,
  })
  .refine(({ clockIn, clockOut }) => !clockOut || clockOut > clockIn, {
    path: ['clockOut'],
    message: 'The end must be after the start',
  })
  .refine(({ clockIn, clockOut }) => !clockOut || clockOut - clockIn <= MAX_SHIFT_HOURS * HOUR_MS, {
    path: ['clockOut'],
    message: `A shift can last at most ${MAX_SHIFT_HOURS} hours`,
  });
