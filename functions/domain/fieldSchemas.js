// Field schemas shared by commands and forms. Their messages are shown to users beside the field.
import { z } from 'zod';
import { ACCOUNTS } from './posting/accounts.js';
import { fromThousandths, toThousandths } from './quantity.js';
import { MINUTES_PER_DAY } from './time/durations.js';

export const MAX_NAME_LENGTH = 120;
const MAX_NOTE_LENGTH = 4000;
export const MAX_AMOUNT = 1_000_000_000_000;
const MAX_QUANTITY = 1_000_000;
const MAX_REASON_LENGTH = 300;
const MIN_INSTANT = Date.UTC(2000, 0, 1);
const MAX_INSTANT = Date.UTC(2100, 0, 1);
// Firestore rejects ids and map keys of this form.
const RESERVED_KEY = /^__.*__$/;
const SURROGATE_PAIR_OR_HALF = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

const hasThreeDecimalsAtMost = (value) => fromThousandths(toThousandths(value)) === value;
const isBlank = (value) => typeof value === 'string' && value.trim() === '';

/** A field that may be left blank. An absent key keeps the stored value; null or blank text clears it. */
export function allowBlank(schema) {
  return z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).optional();
}

/** Text that was truncated inside an emoji ends in a lone surrogate, which Firestore cannot encode as UTF-8. */
function removeLoneSurrogates(text) {
  return text.replace(SURROGATE_PAIR_OR_HALF, '$1');
}

/** Overlong text aborts, so that no later refinement runs on input of unbounded length. */
export function createTextSchema({ maxLength, requiredMessage = 'Fill this in' }) {
  return z
    .string(requiredMessage)
    .overwrite(removeLoneSurrogates)
    .trim()
    .min(1, requiredMessage)
    .max(maxLength, { error: `Use at most ${maxLength} characters`, abort: true });
}

export function createIdSchema(requiredMessage) {
  return z
    .string(requiredMessage)
    .regex(/^[\w-]{1,100}$/, requiredMessage)
    .refine((id) => !RESERVED_KEY.test(id), requiredMessage);
}

export function createIntegerSchema({ min, max }) {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

export const idSchema = createIdSchema('Choose one');
export const customerIdSchema = createIdSchema('Choose a customer');
export const staffIdSchema = createIdSchema('Choose a staff member');
export const serviceIdSchema = createIdSchema('Choose a service');
export const productIdSchema = createIdSchema('Choose a product');
// A key is a document id, which may not contain a slash, consist of dots, or start with two underscores.
export const commandKeySchema = z.string().regex(/^(?!__|\.)[\w.:@+=-]{1,200}$/);

export const accountSchema = z.enum(ACCOUNTS, 'Choose an account');
export const flagSchema = allowBlank(z.boolean());
export const nameSchema = createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Enter a name' }).refine(
  (name) => !RESERVED_KEY.test(name),
  'Leave out the underscores',
);
export const noteSchema = createTextSchema({ maxLength: MAX_NOTE_LENGTH });
export const reasonSchema = createTextSchema({ maxLength: MAX_REASON_LENGTH, requiredMessage: 'Give a reason' });
export const phoneSchema = createTextSchema({ maxLength: 40, requiredMessage: 'Enter a phone number' });
export const emailSchema = createTextSchema({ maxLength: 254, requiredMessage: 'Enter an e-mail address' })
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address like name@example.com'));

export const signedAmountSchema = z
  .int('Enter a valid amount')
  .refine((amount) => Math.abs(amount) <= MAX_AMOUNT, 'That amount is too large');
export const amountSchema = signedAmountSchema.min(0, 'Enter zero or more');
export const positiveAmountSchema = signedAmountSchema.min(1, 'Enter an amount above zero');

export const signedQuantitySchema = z
  .number('Enter a valid quantity')
  .refine((quantity) => Math.abs(quantity) <= MAX_QUANTITY, 'That quantity is too large')
  .refine(hasThreeDecimalsAtMost, 'Use at most three decimals');
export const quantitySchema = signedQuantitySchema.min(0, 'Enter zero or more');
export const positiveQuantitySchema = signedQuantitySchema.positive('Enter a quantity above zero');

const PERCENT_MESSAGE = 'Enter a percentage from 0 to 100';
export const percentSchema = z
  .number(PERCENT_MESSAGE)
  .min(0, PERCENT_MESSAGE)
  .max(100, PERCENT_MESSAGE)
  .refine(hasThreeDecimalsAtMost, 'Use at most three decimals');

export const daySchema = z.iso
  .date('Choose a date')
  .refine((day) => day >= '1900' && day < '2200', 'Choose a date between 1900 and 2199');
export const monthSchema = z.string('Choose a month').regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Choose a month');
export const instantSchema = z
  .int('Choose a time')
  .min(MIN_INSTANT, 'Choose a later time')
  .max(MAX_INSTANT, 'Choose an earlier time');

const minuteOfDaySchema = z.int('Choose a time').min(0, 'Choose a time').max(MINUTES_PER_DAY, 'Choose a time');

/** A period within one day. `orderMessage` is shown when it does not end after its start. */
export function createPeriodSchema(orderMessage) {
  return z
    .strictObject({ startMinute: minuteOfDaySchema, endMinute: minuteOfDaySchema })
    .refine((period) => period.startMinute < period.endMinute, { path: ['endMinute'], message: orderMessage });
}

export const emptyInputSchema = z.strictObject({});
export const idInputSchema = z.strictObject({ id: idSchema });
export const idWithReasonSchema = idInputSchema.extend({ reason: reasonSchema });
