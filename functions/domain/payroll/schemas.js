import { z } from 'zod';
import {
  allowBlank,
  idSchema,
  monthSchema,
  positiveAmountSchema,
  reasonSchema,
  signedAmountSchema,
} from '../fieldSchemas.js';
import { ACCOUNTS } from '../posting/accounts.js';

const ACCOUNT_MESSAGE = 'Choose where the money comes from';
const accountSchema = z.enum(ACCOUNTS, ACCOUNT_MESSAGE);

export const getPayrollSchema = z.strictObject({ month: monthSchema, staffId: allowBlank(idSchema) });

export const payPayrollSchema = z.strictObject({
  staffId: idSchema,
  month: monthSchema,
  account: accountSchema,
  expectedPayable: allowBlank(signedAmountSchema),
});

export const addPayAdjustmentSchema = z
  .strictObject({
    staffId: idSchema,
    month: monthSchema,
    kind: z.enum(['bonus', 'deduction', 'advance'], 'Choose one'),
    amount: positiveAmountSchema,
    reason: reasonSchema,
    account: allowBlank(accountSchema),
  })
  .refine(({ kind, account }) => kind !== 'advance' || account, { path: ['account'], message: ACCOUNT_MESSAGE });
