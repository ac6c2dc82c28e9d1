import { z } from 'zod';
import {
  allowBlank,
  createTextSchema,
  daySchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  noteSchema,
} from '../fieldSchemas.js';
import { checkDayRange } from '../schemaChecks.js';
import { isSignaturePath, MAX_SIGNATURE_LENGTH } from './signature.js';

const MAX_PROFILE_SERVICES = 1000;
const MAX_LINE_LENGTH = 300;
const MAX_ALERT_LENGTH = 80;
const MAX_REGISTER_DAYS = 366;
const MAX_REGISTER_PAGE_SIZE = 100;

const lineSchema = createTextSchema({ maxLength: MAX_LINE_LENGTH });

const licenceSchema = z.strictObject({
  number: createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Enter the licence number' }),
  issuer: createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Enter who issued the licence' }),
  expiresAt: daySchema,
});

export const savePractitionerProfileSchema = z.strictObject({
  staffId: idSchema,
  title: allowBlank(createTextSchema({ maxLength: MAX_NAME_LENGTH })),
  specialties: allowBlank(lineSchema),
  qualifications: allowBlank(noteSchema),
  serviceIds: allowBlank(z.array(idSchema).max(MAX_PROFILE_SERVICES)),
  licence: allowBlank(licenceSchema),
});

export const saveChartSchema = z.strictObject({
  customerId: idSchema,
  alert: allowBlank(createTextSchema({ maxLength: MAX_ALERT_LENGTH })),
  allergies: allowBlank(noteSchema),
  medicines: allowBlank(noteSchema),
  conditions: allowBlank(noteSchema),
  contraindications: allowBlank(noteSchema),
});

export const getChartSchema = z.strictObject({
  customerId: idSchema,
  purpose: allowBlank(z.enum(['view', 'export'])),
  cursor: allowBlank(z.tuple([instantSchema, idSchema])),
});

const visitNoteContentSchema = z.strictObject({
  findings: allowBlank(noteSchema),
  diagnosis: allowBlank(noteSchema),
  procedure: allowBlank(noteSchema),
  site: allowBlank(lineSchema),
  dose: allowBlank(lineSchema),
  product: allowBlank(lineSchema),
  lot: allowBlank(lineSchema),
  adverseEvents: allowBlank(noteSchema),
  aftercare: allowBlank(noteSchema),
  followUpDay: allowBlank(daySchema),
});

/** A note is addressed by its visit or by its `id`, which the app generates for a new note that has no visit. */
function createNoteCommandSchema(shape) {
  return z
    .strictObject({ customerId: idSchema, id: allowBlank(idSchema), appointmentId: allowBlank(idSchema), ...shape })
    .refine((input) => Boolean(input.id) !== Boolean(input.appointmentId), 'Choose either a note or a visit');
}

export const visitNoteAddressSchema = createNoteCommandSchema({});
export const saveVisitNoteSchema = createNoteCommandSchema({ content: visitNoteContentSchema });
export const amendVisitNoteSchema = z.strictObject({ id: idSchema, text: noteSchema });

const SIGNATURE_MESSAGE = 'Sign in the box';
export const signConsentSchema = z.strictObject({
  appointmentId: idSchema,
  serviceId: idSchema,
  text: noteSchema,
  signerName: nameSchema,
  signaturePath: z
    .string(SIGNATURE_MESSAGE)
    .max(MAX_SIGNATURE_LENGTH, { error: 'That signature is too long. Clear it and sign again', abort: true })
    .refine(isSignaturePath, SIGNATURE_MESSAGE),
});

export const getTreatmentRegisterSchema = z
  .strictObject({
    fromDay: daySchema,
    toDay: daySchema,
    pageSize: allowBlank(z.int().min(1).max(MAX_REGISTER_PAGE_SIZE)),
    cursor: allowBlank(z.tuple([daySchema, instantSchema, idSchema])),
  })
  .check(checkDayRange(MAX_REGISTER_DAYS));
