import { z } from 'zod';
import { daySchema } from '../fieldSchemas.js';
import { checkDayRange } from '../schemaChecks.js';

const MAX_RANGE_DAY_COUNT = 366;

export const dayRangeSchema = z
  .object({ fromDay: daySchema, toDay: daySchema })
  .check(checkDayRange(MAX_RANGE_DAY_COUNT));
