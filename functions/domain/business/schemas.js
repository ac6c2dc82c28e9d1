import { fromKeys, unique } from 'remeda';
import { z } from 'zod';
import {
  allowBlank,
  createIntegerSchema,
  createPeriodSchema,
  createTextSchema,
  daySchema,
  emailSchema,
  flagSchema,
  idSchema,
  nameSchema,
  percentSchema,
  phoneSchema,
} from '../fieldSchemas.js';
import { channelSchema } from '../messages/schemas.js';
import { isCurrencyCode } from '../money/currency.js';
import { isCountryCode } from '../phone.js';
import { WEEKDAYS } from '../time/days.js';
import { isTimezone } from '../time/zonedTime.js';

const MAX_ADDRESS_LENGTH = 300;
const MAX_RECEIPT_FOOTER_LENGTH = 500;
const MAX_CLOSED_DAYS = 1000;
const MAX_REMINDER_HOURS = 7 * 24;

function createChoiceSchema(isValid, message) {
  return z.string(message).refine(isValid, message);
}

const requiredProfileSchema = z.strictObject({
  name: nameSchema,
  type: z.enum(['spa', 'salon', 'clinic', 'other'], 'Choose a type'),
  currency: createChoiceSchema(isCurrencyCode, 'Choose a currency'),
  country: createChoiceSchema(isCountryCode, 'Choose a country'),
  timezone: createChoiceSchema(isTimezone, 'Choose a time zone'),
});

const dayHoursSchema = createPeriodSchema('Close after you open');
const openingHoursSchema = z.strictObject(fromKeys(WEEKDAYS, () => dayHoursSchema.nullable().default(null)));

const closedDaysSchema = z
  .array(daySchema)
  .max(MAX_CLOSED_DAYS, `Keep at most ${MAX_CLOSED_DAYS} closed dates`)
  .transform((days) => unique(days).sort());

const taxSchema = z.strictObject({ serviceRate: percentSchema, productRate: percentSchema, isIncluded: z.boolean() });

const remindersSchema = z.strictObject({
  hoursBefore: createIntegerSchema({ min: 1, max: MAX_REMINDER_HOURS }),
  channel: channelSchema,
});

export const createBusinessSchema = requiredProfileSchema.extend({ ownerName: nameSchema, key: allowBlank(idSchema) });

export const saveBusinessSchema = requiredProfileSchema.partial().extend({
  address: allowBlank(createTextSchema({ maxLength: MAX_ADDRESS_LENGTH })),
  phone: allowBlank(phoneSchema),
  email: allowBlank(emailSchema),
  receiptFooter: allowBlank(createTextSchema({ maxLength: MAX_RECEIPT_FOOTER_LENGTH })),
  openingHours: allowBlank(openingHoursSchema),
  closedDays: allowBlank(closedDaysSchema),
  tax: allowBlank(taxSchema),
  acceptsTips: flagSchema,
  commissionBase: allowBlank(z.enum(['price', 'paid'], 'Choose one')),
  onlineBooking: flagSchema,
  reminders: allowBlank(remindersSchema),
  isSetupHidden: flagSchema,
});
