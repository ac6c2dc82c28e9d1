import { z } from 'zod';
import { emailSchema, flagSchema, idSchema } from '../fieldSchemas.js';
import { CODE_LENGTH } from './codeState.js';

const CODE_MESSAGE = `Enter the ${CODE_LENGTH} digits from the e-mail`;
const codeSchema = z.string(CODE_MESSAGE).trim().length(CODE_LENGTH, CODE_MESSAGE).regex(/^\d+$/, CODE_MESSAGE);

export const requestCodeSchema = z.strictObject({ email: emailSchema });
export const codeInputSchema = z.strictObject({ code: codeSchema });
export const verifyCodeSchema = z.strictObject({ email: emailSchema, code: codeSchema, asCustomer: flagSchema });
export const requestDeletionCodeSchema = z.strictObject({ purpose: z.enum(['delete_account', 'delete_business']) });
export const businessIdInputSchema = z.strictObject({ businessId: idSchema });
