import { z } from 'zod';
import { daySchema } from '../fieldSchemas.js';
import { countDaysBetween } from '../time/days.js';

const MAX_RANGE_DAY_COUNT = 366;

export const dayRangeSchema = z
  .object({ fromDay: daySchema, toDay: daySchema })
  .refine(({ fromDay, toDay }) => fromDay <= toDay && countDaysBetween(fromDay, toDay) < MAX_RANGE_DAY_COUNT);
