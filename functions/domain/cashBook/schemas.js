import { z } from 'zod';
import {
  allowBlank,
  createTextSchema,
  daySchema,
  MAX_NAME_LENGTH,
  nameSchema,
  noteSchema,
  positiveAmountSchema,
} from '../fieldSchemas.js';
import { ACCOUNTS } from '../posting/accounts.js';

export const MAX_STORED_CATEGORIES = 100;

const accountSchema = z.enum(ACCOUNTS, 'Choose an account');

const entryFieldsSchema = z.strictObject({
  type: z.enum(['revenue', 'expense'], 'Choose money in or money out'),
  category: createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Choose a category' }).pipe(nameSchema),
  amount: positiveAmountSchema,
  account: accountSchema,
  counterparty: allowBlank(nameSchema),
  note: allowBlank(noteSchema),
});

export const addCashEntrySchema = entryFieldsSchema.extend({ day: allowBlank(daySchema) });
