import { uniqueBy } from 'remeda';
import { z } from 'zod';
import {
  allowBlank,
  amountSchema,
  createIdSchema,
  createIntegerSchema,
  flagSchema,
  idSchema,
  nameSchema,
  noteSchema,
  percentSchema,
  positiveQuantitySchema,
} from '../fieldSchemas.js';
import { checkDependentFields } from './dependentFields.js';

const MAX_DURATION_MIN = 720;
const MAX_CLEANUP_MIN = 240;
const MAX_CONSUMABLES = 30;
const MAX_ROOMS = 50;

const consumablesSchema = z
  .array(z.strictObject({ productId: createIdSchema('Choose a product'), qtyPerSession: positiveQuantitySchema }))
  .max(MAX_CONSUMABLES, `List at most ${MAX_CONSUMABLES} products`)
  .refine((items) => uniqueBy(items, (item) => item.productId).length === items.length, 'List each product once');

export const saveServiceSchema = z
  .strictObject({
    id: allowBlank(idSchema),
    name: nameSchema,
    category: allowBlank(nameSchema),
    durationMin: createIntegerSchema({ min: 1, max: MAX_DURATION_MIN }),
    price: amountSchema,
    commissionType: allowBlank(z.enum(['percent', 'fixed'], 'Choose one')),
    commissionValue: allowBlank(z.number('Enter a valid number')),
    consumables: allowBlank(consumablesSchema),
    cleanupMin: allowBlank(createIntegerSchema({ min: 0, max: MAX_CLEANUP_MIN })),
    roomIds: allowBlank(z.array(idSchema).max(MAX_ROOMS, `Choose at most ${MAX_ROOMS} rooms`)),
    isClinical: flagSchema,
    consentText: allowBlank(noteSchema),
    active: flagSchema,
  })
  .check(
    checkDependentFields('commissionType', {
      percent: { commissionValue: allowBlank(percentSchema) },
      fixed: { commissionValue: allowBlank(amountSchema) },
    }),
  );
