import { z } from 'zod';
import {
  allowBlank,
  amountSchema,
  createIntegerSchema,
  createTextSchema,
  daySchema,
  flagSchema,
  idSchema,
  nameSchema,
  percentSchema,
  positiveAmountSchema,
  serviceIdSchema,
} from '../fieldSchemas.js';
import { checkDependentFields } from '../schemaChecks.js';

const MAX_SESSIONS = 1000;
const MAX_VALID_DAYS = 36_500;
const MAX_CODE_LENGTH = 40;
const MAX_VOUCHER_USES = 1_000_000;

const sessionsSchema = createIntegerSchema({ min: 1, max: MAX_SESSIONS });

export const saveCardTemplateSchema = z
  .strictObject({
    id: allowBlank(idSchema),
    kind: z.enum(['course', 'prepaid'], 'Choose one'),
    name: nameSchema,
    serviceId: allowBlank(serviceIdSchema),
    sessions: allowBlank(sessionsSchema),
    price: amountSchema,
    creditValue: allowBlank(positiveAmountSchema),
    validDays: allowBlank(createIntegerSchema({ min: 1, max: MAX_VALID_DAYS })),
    gift: flagSchema,
    active: flagSchema,
  })
  .check(
    checkDependentFields('kind', {
      course: { serviceId: serviceIdSchema, sessions: sessionsSchema },
      prepaid: { creditValue: positiveAmountSchema },
    }),
  );

/** Codes are stored and looked up in this normal form, so case and outer spaces never matter. */
export const voucherCodeSchema = createTextSchema({ maxLength: MAX_CODE_LENGTH, requiredMessage: 'Enter a code' })
  .toUpperCase()
  .normalize();

export const saveVoucherSchema = z
  .strictObject({
    id: allowBlank(idSchema),
    code: voucherCodeSchema,
    type: z.enum(['percent', 'amount'], 'Choose one'),
    value: z.number('Enter the discount').positive('Enter a discount above zero'),
    startsAt: allowBlank(daySchema),
    endsAt: allowBlank(daySchema),
    maxUses: allowBlank(createIntegerSchema({ min: 1, max: MAX_VOUCHER_USES })),
    minSpend: allowBlank(amountSchema),
    isPromotion: flagSchema,
    active: flagSchema,
  })
  .check(checkDependentFields('type', { percent: { value: percentSchema }, amount: { value: amountSchema } }));
