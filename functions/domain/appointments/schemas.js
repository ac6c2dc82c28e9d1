import { z } from 'zod';
import {
  allowBlank,
  createIntegerSchema,
  customerIdSchema,
  daySchema,
  flagSchema,
  idSchema,
  instantSchema,
  noteSchema,
  productIdSchema,
  quantitySchema,
  staffIdSchema,
} from '../fieldSchemas.js';
import { APPOINTMENT_STATUSES } from './statuses.js';

export const MAX_SERIES_LENGTH = 30;
const MAX_SERIES_INTERVAL_WEEKS = 26;
const MAX_SERVICE_COUNT = 20;
const MAX_CONSUMABLE_COUNT = 100;

export const serviceIdsSchema = z
  .array(idSchema, 'Choose a service')
  .min(1, 'Choose a service')
  .max(MAX_SERVICE_COUNT, `Choose at most ${MAX_SERVICE_COUNT} services`);

const statusSchema = z.enum(APPOINTMENT_STATUSES);

export const repeatSchema = z.strictObject({
  intervalWeeks: createIntegerSchema({ min: 1, max: MAX_SERIES_INTERVAL_WEEKS }),
  count: createIntegerSchema({ min: 2, max: MAX_SERIES_LENGTH }),
  skippedDays: allowBlank(z.array(daySchema).max(MAX_SERIES_LENGTH)),
});

export const saveAppointmentSchema = z.strictObject({
  id: allowBlank(idSchema),
  customerId: customerIdSchema,
  staffId: staffIdSchema,
  serviceIds: serviceIdsSchema,
  start: instantSchema,
  note: allowBlank(noteSchema),
  override: flagSchema,
  // Read only for a new appointment.
  isWalkIn: flagSchema,
  repeat: allowBlank(repeatSchema),
  waitlistEntryId: allowBlank(idSchema),
  // Read only for an edit: applies it to the later visits of the series too.
  includeFollowing: flagSchema,
});

export const setAppointmentStatusSchema = z
  .strictObject({ id: idSchema, status: statusSchema, includeFollowing: flagSchema })
  .refine(({ status, includeFollowing }) => !includeFollowing || status === 'cancelled', {
    path: ['includeFollowing'],
    message: 'Only a cancellation can apply to the later visits',
  });

export const undoAppointmentStatusSchema = z.strictObject({
  id: idSchema,
  expectedStatus: allowBlank(statusSchema),
  override: flagSchema,
});

export const recordConsumablesSchema = z.strictObject({
  id: idSchema,
  consumables: z
    .array(z.strictObject({ productId: productIdSchema, qty: quantitySchema }))
    .max(MAX_CONSUMABLE_COUNT, `Record at most ${MAX_CONSUMABLE_COUNT} products`),
});

export const reassignAppointmentsSchema = z
  .strictObject({ fromStaffId: idSchema, toStaffId: staffIdSchema, override: flagSchema })
  .refine(({ fromStaffId, toStaffId }) => fromStaffId !== toStaffId, {
    path: ['toStaffId'],
    message: 'Choose someone else',
  });

export const findFirstAvailableSchema = z.strictObject({
  serviceIds: serviceIdsSchema,
  staffId: allowBlank(idSchema),
  notBefore: allowBlank(instantSchema),
});
