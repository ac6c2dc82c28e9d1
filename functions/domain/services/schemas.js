import { z } from 'zod';
import {
  allowBlank,
  amountSchema,
  createIntegerSchema,
  flagSchema,
  idSchema,
  nameSchema,
  noteSchema,
  percentSchema,
  positiveQuantitySchema,
  productIdSchema,
} from '../fieldSchemas.js';
import { MAX_ROOM_COUNT } from '../schedules/limits.js';
import { checkDependentFields, checkUniqueField } from '../schemaChecks.js';

const MAX_DURATION_MIN = 720;
const MAX_CLEANUP_MIN = 240;
const MAX_CONSUMABLES = 30;

const consumablesSchema = z
  .array(z.strictObject({ productId: productIdSchema, qtyPerSession: positiveQuantitySchema }))
  .max(MAX_CONSUMABLES, `List at most ${MAX_CONSUMABLES} products`)
  .check(checkUniqueField('productId', 'List each product once'));

const serviceFields = {
  name: nameSchema,
  category: allowBlank(nameSchema),
  durationMin: createIntegerSchema({ min: 1, max: MAX_DURATION_MIN }),
  price: amountSchema,
  commissionType: allowBlank(z.enum(['percent', 'fixed'], 'Choose one')),
  commissionValue: allowBlank(z.number('Enter a valid number')),
  cleanupMin: allowBlank(createIntegerSchema({ min: 0, max: MAX_CLEANUP_MIN })),
  isClinical: flagSchema,
  consentText: allowBlank(noteSchema),
  active: flagSchema,
};

const commissionCheck = checkDependentFields('commissionType', {
  percent: { commissionValue: allowBlank(percentSchema) },
  fixed: { commissionValue: allowBlank(amountSchema) },
});

/** An imported service refers to no other record. */
export const importedServiceSchema = z.strictObject(serviceFields).check(commissionCheck);

export const saveServiceSchema = z
  .strictObject({
    id: allowBlank(idSchema),
    ...serviceFields,
    consumables: allowBlank(consumablesSchema),
    roomIds: allowBlank(z.array(idSchema).max(MAX_ROOM_COUNT, `Choose at most ${MAX_ROOM_COUNT} rooms`)),
  })
  .check(commissionCheck);
