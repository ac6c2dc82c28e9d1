// The fields that the checks read from each collection. A record that lacks this shape is reported, and is not summed.
import { fromKeys } from 'remeda';
import { z } from 'zod';
import { accountSchema, daySchema, idSchema, monthSchema } from '../fieldSchemas.js';

// Far above any real figure, and low enough that a sum of several is still a safe integer.
const MAX_MAGNITUDE = 1e15;

const integerSchema = z.int().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE);
const textSchema = z.string().min(1);
const optionalIdSchema = idSchema.nullable();

const defineIntegers = (...fieldNames) => fromKeys(fieldNames, () => integerSchema);

const INVOICE_AMOUNTS = defineIntegers('subtotal', 'discount', 'tax', 'total');
const CARD_FIELDS = {
  name: textSchema,
  customerId: optionalIdSchema,
  invoiceId: optionalIdSchema,
  ...defineIntegers('pricePaid', 'unusedValue'),
};

const revenueLineSchema = z.object({
  kind: textSchema,
  refId: idSchema,
  staffId: idSchema,
  qty: z.number(),
  ...defineIntegers('revenue', 'cardPaid', 'tax', 'discount'),
});

const SCHEMA_BY_COLLECTION = {
  cardMoves: z.object({ delta: integerSchema }),
  cards: z.discriminatedUnion('kind', [
    z.object({
      ...CARD_FIELDS,
      kind: z.literal('course'),
      sessions: integerSchema.positive(),
      sessionsLeft: integerSchema,
    }),
    z.object({
      ...CARD_FIELDS,
      kind: z.literal('prepaid'),
      creditValue: integerSchema.positive(),
      balance: integerSchema,
    }),
  ]),
  cashEntries: z.object({
    day: daySchema,
    type: z.enum(['revenue', 'expense']),
    account: accountSchema,
    category: textSchema,
    countsAs: textSchema,
    amount: integerSchema,
  }),
  commissions: z.object({ day: daySchema, staffId: idSchema, purpose: textSchema, amount: integerSchema }),
  commissionTotals: z.object({
    staffId: idSchema,
    month: monthSchema,
    commission: integerSchema.optional(),
    tip: integerSchema.optional(),
  }),
  creditNotes: z.object({ number: integerSchema.positive(), total: integerSchema }),
  customers: z.object({ name: textSchema }),
  dayTotals: z.object({ id: daySchema }),
  debtMoves: z.object({ day: daySchema, customerId: idSchema, purpose: textSchema, amount: integerSchema }),
  invoices: z.object({
    number: integerSchema.positive().nullable(),
    status: z.enum(['paid', 'partial', 'void']),
    customerId: optionalIdSchema,
    voucherId: optionalIdSchema,
    staffId: idSchema,
    isTaxIncluded: z.boolean(),
    lines: z.array(z.object(INVOICE_AMOUNTS)),
    ...INVOICE_AMOUNTS,
    ...defineIntegers('tip', 'paid', 'debt', 'writtenOff', 'refunded'),
  }),
  payAdjustments: z.object({ month: monthSchema, amount: integerSchema }),
  payments: z.object({ day: daySchema, method: textSchema, purpose: textSchema, amount: integerSchema }),
  payrolls: z.object({
    staffId: idSchema,
    month: monthSchema,
    cashEntryIds: z.array(idSchema),
    lines: z.array(z.object({ kind: textSchema, amount: integerSchema })),
    ...defineIntegers('base', 'commission', 'total', 'tips', 'adjustments', 'advances', 'payable'),
  }),
  products: z.object({ name: textSchema, stock: z.number(), stockValue: integerSchema }),
  revenueEntries: z.object({
    day: daySchema,
    customerId: optionalIdSchema,
    voucherId: optionalIdSchema,
    lines: z.array(revenueLineSchema),
    ...defineIntegers('invoiceCount', 'newCustomerCount', 'returningCustomerCount'),
  }),
  stockMoves: z.object({ productId: idSchema, qty: z.number(), value: integerSchema }),
  timeEntries: z.object({ months: z.array(monthSchema), revisions: z.array(z.object({})) }),
  visitMoves: z.object({ day: daySchema, status: textSchema, count: integerSchema }),
  vouchers: z.object({ code: textSchema, used: integerSchema }),
};

/** Returns the dotted paths of the fields of `record` that are missing or have the wrong type. */
export function listUnreadableFields(collection, record) {
  const issues = SCHEMA_BY_COLLECTION[collection].safeParse(record).error?.issues ?? [];
  return issues.map((issue) => issue.path.join('.'));
}
