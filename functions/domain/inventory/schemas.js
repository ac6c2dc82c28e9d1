import { z } from 'zod';
import {
  accountSchema,
  allowBlank,
  amountSchema,
  createTextSchema,
  flagSchema,
  idSchema,
  nameSchema,
  noteSchema,
  positiveQuantitySchema,
  productIdSchema,
  quantitySchema,
  reasonSchema,
  signedQuantitySchema,
} from '../fieldSchemas.js';
import { checkUniqueField } from '../schemaChecks.js';

const PRODUCT_KINDS = ['retail', 'consumable'];
const MAX_DELIVERY_LINES = 200;
const MAX_COUNT_LINES = 500;
const MAX_SKU_LENGTH = 64;
const MAX_UNIT_LENGTH = 20;

export const saveProductSchema = z.strictObject({
  id: allowBlank(idSchema),
  name: nameSchema,
  sku: allowBlank(createTextSchema({ maxLength: MAX_SKU_LENGTH })),
  kind: allowBlank(z.enum(PRODUCT_KINDS, 'Choose retail or consumable')),
  unit: allowBlank(createTextSchema({ maxLength: MAX_UNIT_LENGTH })),
  price: allowBlank(amountSchema),
  cost: allowBlank(amountSchema),
  // The opening stock of a new product. An edit ignores it, because only stock moves change the level.
  stock: allowBlank(quantitySchema),
  lowStockAt: allowBlank(quantitySchema),
  active: flagSchema,
});

export const receiveStockSchema = z.strictObject({
  lines: z
    .array(z.strictObject({ productId: productIdSchema, qty: positiveQuantitySchema, totalCost: amountSchema }))
    .min(1, 'Add at least one product')
    .max(MAX_DELIVERY_LINES, `A delivery holds at most ${MAX_DELIVERY_LINES} products`),
  supplier: allowBlank(nameSchema),
  account: allowBlank(accountSchema),
  note: allowBlank(noteSchema),
});

export const adjustStockSchema = z.strictObject({
  productId: productIdSchema,
  qty: signedQuantitySchema.refine((qty) => qty !== 0, 'Enter a quantity above zero'),
  reason: reasonSchema,
});

export const countStockSchema = z.strictObject({
  lines: z
    .array(
      z.strictObject({ productId: productIdSchema, expectedQty: signedQuantitySchema, countedQty: quantitySchema }),
    )
    .min(1, 'Count at least one product')
    .max(MAX_COUNT_LINES, `Count at most ${MAX_COUNT_LINES} products at a time`)
    .check(checkUniqueField('productId', 'Count each product once')),
});
