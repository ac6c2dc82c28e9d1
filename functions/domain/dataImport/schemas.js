import { z } from 'zod';
import { saveCustomerSchema } from '../customers/schemas.js';
import {
  allowBlank,
  amountSchema,
  createIntegerSchema,
  createTextSchema,
  daySchema,
  idSchema,
  nameSchema,
  phoneSchema,
  positiveAmountSchema,
  signedQuantitySchema,
} from '../fieldSchemas.js';
import { saveProductSchema } from '../inventory/schemas.js';
import { importedServiceSchema } from '../services/schemas.js';
import { IMPORT_CHUNK_SIZE, IMPORT_KINDS, MAX_COLUMN_COUNT, MAX_ROW_COUNT_BY_KIND } from './limits.js';

const kindSchema = z.enum(IMPORT_KINDS);
const fileNameSchema = createTextSchema({ maxLength: 255 });
const sessionCountSchema = createIntegerSchema({ min: 1, max: 1000 });

const cardFields = {
  name: nameSchema,
  customerId: allowBlank(idSchema),
  customerName: allowBlank(nameSchema),
  phone: allowBlank(phoneSchema),
  code: allowBlank(nameSchema),
  pricePaid: allowBlank(amountSchema),
  expiresAt: allowBlank(daySchema),
};

const cardRowSchema = z.discriminatedUnion('kind', [
  z
    .strictObject({
      ...cardFields,
      kind: z.literal('course'),
      serviceId: allowBlank(idSchema),
      serviceName: nameSchema,
      sessions: sessionCountSchema,
      sessionsLeft: sessionCountSchema,
    })
    .refine((row) => row.sessionsLeft <= row.sessions, 'More sessions are left than were bought'),
  z
    .strictObject({
      ...cardFields,
      kind: z.literal('prepaid'),
      creditValue: positiveAmountSchema,
      balance: positiveAmountSchema,
    })
    .refine((row) => row.balance <= row.creditValue, 'The balance is more than the starting balance'),
]);

/** One row of each kind of file, after its cells are parsed. */
export const ROW_SCHEMAS = {
  customers: saveCustomerSchema.omit({ id: true }).extend({ debt: amountSchema }),
  services: importedServiceSchema,
  products: saveProductSchema.omit({ id: true }).extend({ stock: signedQuantitySchema, stockValue: amountSchema }),
  cards: cardRowSchema,
};

export const readImportFileSchema = z.strictObject({
  kind: kindSchema,
  fileName: fileNameSchema,
  contentBase64: z.string(),
  columns: allowBlank(z.array(z.string().max(40).nullable()).max(MAX_COLUMN_COUNT)),
  answers: allowBlank(
    z.strictObject({
      dateOrder: z.enum(['dayFirst', 'monthFirst']).optional(),
      decimalMark: z.enum(['.', ',']).optional(),
    }),
  ),
});

export const startImportSchema = z.strictObject({
  kind: kindSchema,
  fileName: fileNameSchema,
  rowCount: createIntegerSchema({ min: 1, max: MAX_ROW_COUNT_BY_KIND.customers }),
});

export const importRowsSchema = z.discriminatedUnion(
  'kind',
  IMPORT_KINDS.map((kind) =>
    z.strictObject({
      kind: z.literal(kind),
      importId: idSchema,
      rows: z
        .array(z.strictObject({ fingerprint: idSchema, fields: ROW_SCHEMAS[kind] }))
        .min(1)
        .max(IMPORT_CHUNK_SIZE),
    }),
  ),
);
