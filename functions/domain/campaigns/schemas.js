import { z } from 'zod';
import {
  allowBlank,
  createIntegerSchema,
  createTextSchema,
  flagSchema,
  idSchema,
  nameSchema,
  serviceIdSchema,
} from '../fieldSchemas.js';
import { channelSchema } from '../messages/schemas.js';
import { findUnknownPlaceholder } from './placeholders.js';

const MAX_SUBJECT_LENGTH = 150;
const MAX_BODY_LENGTH = 10_000;
const MAX_FILTER_DAYS = 3650;

function createTemplateSchema(options) {
  return createTextSchema(options).refine((text) => !findUnknownPlaceholder(text), {
    error: ({ input }) => `${findUnknownPlaceholder(input)} is not a placeholder. Remove it or tap one to insert it`,
  });
}

const dayCountSchema = createIntegerSchema({ min: 1, max: MAX_FILTER_DAYS });

/** A customer must meet every condition that is set. */
const filterSchema = z.strictObject({
  birthdayThisMonth: flagSchema,
  noVisitDays: dayCountSchema.optional(),
  hasActiveCard: flagSchema,
  cardEndingDays: dayCountSchema.optional(),
  serviceId: serviceIdSchema.optional(),
});

const messageFields = {
  channel: channelSchema,
  subject: allowBlank(createTemplateSchema({ maxLength: MAX_SUBJECT_LENGTH })),
  body: createTemplateSchema({ maxLength: MAX_BODY_LENGTH, requiredMessage: 'Write a message' }),
  voucherId: allowBlank(idSchema),
};

export const audienceSchema = z.strictObject({ channel: channelSchema, filter: filterSchema });
export const saveCampaignSchema = z.strictObject({
  id: allowBlank(idSchema),
  name: allowBlank(nameSchema),
  filter: filterSchema,
  ...messageFields,
});
export const sendTestMessageSchema = z.strictObject(messageFields);
export const sendCampaignSchema = z.strictObject({ campaignId: idSchema });
