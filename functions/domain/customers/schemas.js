import { z } from 'zod';
import {
  allowBlank,
  customerIdSchema,
  daySchema,
  emailSchema,
  flagSchema,
  idSchema,
  nameSchema,
  noteSchema,
  phoneSchema,
} from '../fieldSchemas.js';
import { toFullDate } from './birthday.js';

const BIRTHDAY_MESSAGE = 'Choose a day and month that exist';
const birthdaySchema = z
  .string(BIRTHDAY_MESSAGE)
  .refine((birthday) => daySchema.safeParse(toFullDate(birthday)).success, BIRTHDAY_MESSAGE);

export const saveCustomerSchema = z.strictObject({
  id: allowBlank(idSchema),
  name: nameSchema,
  phone: allowBlank(phoneSchema),
  email: allowBlank(emailSchema),
  birthday: allowBlank(birthdaySchema),
  gender: allowBlank(nameSchema),
  notes: allowBlank(noteSchema),
  marketingOptIn: flagSchema,
});

export const mergeCustomersSchema = z
  .strictObject({ keptId: customerIdSchema, duplicateId: customerIdSchema })
  .refine(({ keptId, duplicateId }) => keptId !== duplicateId, {
    path: ['duplicateId'],
    message: 'Choose another customer',
  });
