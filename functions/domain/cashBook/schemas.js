import { fromKeys } from 'remeda';
import { z } from 'zod';
import {
  accountSchema,
  allowBlank,
  amountSchema,
  createTextSchema,
  daySchema,
  flagSchema,
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  noteSchema,
  positiveAmountSchema,
  reasonSchema,
  signedAmountSchema,
} from '../fieldSchemas.js';
import { ACCOUNTS } from '../posting/accounts.js';

export const MAX_STORED_CATEGORIES = 100;
export const MAX_RECURRING_ENTRIES = 50;

const entryFieldsSchema = z.strictObject({
  type: z.enum(['revenue', 'expense'], 'Choose money in or money out'),
  category: createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Choose a category' }).pipe(nameSchema),
  amount: positiveAmountSchema,
  account: accountSchema,
  counterparty: allowBlank(nameSchema),
  note: allowBlank(noteSchema),
});

export const addCashEntrySchema = entryFieldsSchema.extend({ day: allowBlank(daySchema) });

export const correctCashEntrySchema = z.strictObject({
  id: idSchema,
  reason: reasonSchema,
  replacement: allowBlank(entryFieldsSchema),
});

const transferFields = {
  fromAccount: accountSchema,
  toAccount: accountSchema,
  amount: positiveAmountSchema,
  fee: allowBlank(amountSchema),
  note: allowBlank(noteSchema),
};

function refineTransfer(schema) {
  return schema
    .refine(({ fromAccount, toAccount }) => fromAccount !== toAccount, {
      path: ['toAccount'],
      message: 'Choose a different account',
    })
    .refine(({ amount, fee }) => !fee || fee < amount, {
      path: ['fee'],
      message: 'The fee must be less than the amount',
    });
}

export const transferCashSchema = refineTransfer(z.strictObject({ ...transferFields, day: allowBlank(daySchema) }));

export const correctCashTransferSchema = correctCashEntrySchema.extend({
  replacement: allowBlank(refineTransfer(z.strictObject(transferFields))),
});

export const saveOpeningBalancesSchema = z.strictObject({
  ...fromKeys(ACCOUNTS, () => allowBlank(amountSchema)),
  day: allowBlank(daySchema),
});

export const saveCashCategorySchema = z.strictObject({
  id: allowBlank(idSchema),
  name: nameSchema,
  countsAs: z.enum(['expense', 'income', 'neither'], 'Choose how it counts'),
  active: flagSchema,
});

export const saveRecurringEntrySchema = entryFieldsSchema.extend({ id: allowBlank(idSchema), dueDay: daySchema });

/** `dueDay` identifies the occurrence, so that two desks cannot both post one month's rent. */
export const occurrenceSchema = z.strictObject({ id: idSchema, dueDay: daySchema });

export const closeDaySchema = z
  .strictObject({
    counted: amountSchema,
    expected: allowBlank(signedAmountSchema),
    banked: allowBlank(amountSchema),
    note: allowBlank(noteSchema),
  })
  .refine(({ counted, banked }) => !banked || banked <= counted, {
    path: ['banked'],
    message: 'That is more than you counted',
  });
