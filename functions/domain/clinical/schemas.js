import { z } from 'zod';
import { allowBlank, createTextSchema, daySchema, idSchema, MAX_NAME_LENGTH, noteSchema } from '../fieldSchemas.js';

const MAX_PROFILE_SERVICES = 1000;
const MAX_LINE_LENGTH = 300;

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
