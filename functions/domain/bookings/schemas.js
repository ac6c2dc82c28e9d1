import { z } from 'zod';
import { serviceIdsSchema } from '../appointments/schemas.js';
import {
  allowBlank,
  createTextSchema,
  daySchema,
  idSchema,
  instantSchema,
  nameSchema,
  phoneSchema,
} from '../fieldSchemas.js';

const MAX_REQUEST_NOTE_LENGTH = 500;
const MAX_REQUEST_SERVICE_COUNT = 5;

export const salonSchema = z.strictObject({ businessId: idSchema });

const visitSchema = salonSchema.extend({
  serviceIds: serviceIdsSchema.max(MAX_REQUEST_SERVICE_COUNT, `Choose at most ${MAX_REQUEST_SERVICE_COUNT} services`),
  staffId: allowBlank(idSchema),
});

export const freeTimesSchema = visitSchema.extend({ day: daySchema });

export const requestBookingSchema = visitSchema.extend({
  start: instantSchema,
  name: nameSchema,
  phone: allowBlank(phoneSchema),
  note: allowBlank(createTextSchema({ maxLength: MAX_REQUEST_NOTE_LENGTH })),
});

export const cancelBookingSchema = salonSchema.extend({ id: idSchema });
