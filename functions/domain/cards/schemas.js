import { z } from 'zod';
import { allowBlank, createIdSchema, daySchema, idSchema, reasonSchema } from '../fieldSchemas.js';

export const extendCardSchema = z.strictObject({
  id: idSchema,
  expiresAt: daySchema,
  reason: allowBlank(reasonSchema),
});

export const transferCardSchema = z.strictObject({
  id: idSchema,
  customerId: createIdSchema('Choose who gets the card'),
  reason: allowBlank(reasonSchema),
});
