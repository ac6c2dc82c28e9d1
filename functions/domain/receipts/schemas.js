import { z } from 'zod';
import { emailSchema, idSchema } from '../fieldSchemas.js';
import { RECEIPT_KINDS } from './receiptKinds.js';

export const emailReceiptSchema = z.strictObject({
  kind: z.enum(Object.keys(RECEIPT_KINDS)),
  id: idSchema,
  email: emailSchema,
});
