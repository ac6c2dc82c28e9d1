import { z } from 'zod';
import {
  allowBlank,
  createIdSchema,
  flagSchema,
  idSchema,
  positiveQuantitySchema,
  reasonSchema,
} from '../fieldSchemas.js';
import { MONEY_METHODS } from '../posting/accounts.js';
import { checkUniqueField } from '../schemaChecks.js';

const MAX_REFUND_LINES = 100;

export const moneyMethodSchema = z.enum(MONEY_METHODS, 'Choose cash, card or transfer');

const lineIndexSchema = z.int('Choose an item').min(0, 'Choose an item');

export const refundInvoiceSchema = z.strictObject({
  id: idSchema,
  lines: z
    .array(z.strictObject({ index: lineIndexSchema, qty: positiveQuantitySchema, restock: flagSchema }))
    .min(1, 'Choose what to refund')
    .max(MAX_REFUND_LINES)
    .check(checkUniqueField('index', 'List each item once')),
  reason: reasonSchema,
  // Returns all the money by this method instead of by those that paid.
  method: allowBlank(moneyMethodSchema),
  // The card to refund first, when a line sold several.
  cardId: allowBlank(idSchema),
});

export const correctPerformerSchema = z.strictObject({
  id: idSchema,
  index: lineIndexSchema,
  performerId: createIdSchema('Choose who did it'),
  reason: reasonSchema,
});

export const correctPaymentMethodSchema = z.strictObject({
  id: idSchema,
  fromMethod: moneyMethodSchema,
  toMethod: moneyMethodSchema,
  reason: reasonSchema,
});
