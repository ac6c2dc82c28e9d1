import { sumBy } from 'remeda';
import { z } from 'zod';
import {
  allowBlank,
  amountSchema,
  commandKeySchema,
  flagSchema,
  idSchema,
  positiveQuantitySchema,
  reasonSchema,
} from '../fieldSchemas.js';
import { voucherCodeSchema } from '../offers/schemas.js';
import { MONEY_METHODS } from '../posting/accounts.js';

export const MAX_PARKED_CARTS = 30;
export const MAX_GIFT_VOUCHERS = 15;
const MAX_LINES = 100;
const MAX_PAYMENTS = 20;
const MAX_ISSUED_CARDS = 50;

function hasManualPricing({ unitPrice, discount }) {
  return typeof unitPrice === 'number' || discount > 0;
}

/** `courseCardId` is the id of a customer's card, or of a course template that the same cart sells. */
export const cartLineSchema = z
  .strictObject({
    kind: z.enum(['service', 'product', 'card']),
    refId: idSchema,
    qty: positiveQuantitySchema,
    performerId: allowBlank(idSchema),
    appointmentId: allowBlank(idSchema),
    courseCardId: allowBlank(idSchema),
    unitPrice: allowBlank(amountSchema),
    discount: allowBlank(amountSchema),
    reason: allowBlank(reasonSchema),
  })
  .refine((line) => line.kind === 'product' || Number.isInteger(line.qty), {
    path: ['qty'],
    message: 'Enter a whole number',
  })
  .refine((line) => line.kind === 'service' || !(line.appointmentId || line.courseCardId), {
    path: ['kind'],
    message: 'Only a service can belong to an appointment or a course',
  })
  .refine((line) => line.reason || !hasManualPricing(line), { path: ['reason'], message: 'Give a reason' });

const cartFields = {
  customerId: allowBlank(idSchema),
  lines: z
    .array(cartLineSchema)
    .min(1, 'Add something to the cart')
    .max(MAX_LINES, `A sale holds at most ${MAX_LINES} items`)
    .refine(
      (lines) => sumBy(lines, (line) => (line.kind === 'card' ? line.qty : 0)) <= MAX_ISSUED_CARDS,
      `A sale issues at most ${MAX_ISSUED_CARDS} cards`,
    ),
  voucherCode: allowBlank(voucherCodeSchema),
};

const paymentSchema = z
  .strictObject({
    method: z.enum([...MONEY_METHODS, 'prepaid']),
    amount: amountSchema,
    customerCardId: allowBlank(idSchema),
  })
  .refine((payment) => (payment.method === 'prepaid') === Boolean(payment.customerCardId), {
    path: ['customerCardId'],
    message: 'Choose a card for a prepaid payment, and for no other',
  });

export const tipSchema = z
  .strictObject({
    amount: amountSchema,
    method: z.enum(MONEY_METHODS, 'A tip is paid by cash, card or transfer'),
    shares: allowBlank(z.array(z.strictObject({ staffId: idSchema, amount: amountSchema })).max(MAX_LINES)),
  })
  .refine(({ amount, shares }) => !shares || sumBy(shares, (share) => share.amount) === amount, {
    path: ['amount'],
    message: 'The shares must add up to the tip',
  });

export const checkoutSchema = z.strictObject({
  ...cartFields,
  payments: z.array(paymentSchema).max(MAX_PAYMENTS, `A sale takes at most ${MAX_PAYMENTS} payments`),
  expectedTotal: amountSchema,
  tip: allowBlank(tipSchema),
  parkedCartId: allowBlank(idSchema),
  override: flagSchema,
});

export const voucherEntrySchema = z.strictObject({ voucherCode: voucherCodeSchema });

export const parkCartSchema = z.strictObject({ id: allowBlank(idSchema), ...cartFields });

export const resolveCheckoutSchema = z.strictObject({ checkoutKey: commandKeySchema });
