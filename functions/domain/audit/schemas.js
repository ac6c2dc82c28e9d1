import { z } from 'zod';
import { allowBlank, idSchema } from '../fieldSchemas.js';

export const CHECK_NAMES = [
  'invoices',
  'invoiceNumbers',
  'creditNoteNumbers',
  'customers',
  'cards',
  'vouchers',
  'stock',
  'stockMoves',
  'accounts',
  'earnings',
  'timesheets',
  'payrolls',
  'days',
];

export const checkBooksSchema = z.strictObject({ check: z.enum(CHECK_NAMES), cursor: allowBlank(idSchema) });
