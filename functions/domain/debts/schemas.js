import { z } from 'zod';
import { customerIdSchema, idSchema, positiveAmountSchema, reasonSchema } from '../fieldSchemas.js';
import { moneyMethodSchema } from '../invoices/schemas.js';

export const collectDebtSchema = z.strictObject({
  customerId: customerIdSchema,
  method: moneyMethodSchema,
  amount: positiveAmountSchema,
});

export const writeOffDebtSchema = z.strictObject({
  customerId: customerIdSchema,
  amount: positiveAmountSchema,
  reason: reasonSchema,
});

export const correctCollectionMethodSchema = z.strictObject({
  id: idSchema,
  toMethod: moneyMethodSchema,
  reason: reasonSchema,
});
