import { z } from 'zod';
import {
  allowBlank,
  amountSchema,
  daySchema,
  emailSchema,
  flagSchema,
  idSchema,
  monthSchema,
  nameSchema,
  percentSchema,
  phoneSchema,
} from '../fieldSchemas.js';
import { ROLES } from '../permissions.js';

const commissionRatesSchema = z.strictObject({
  service: allowBlank(percentSchema),
  product: allowBlank(percentSchema),
  card: allowBlank(percentSchema),
});

export const saveStaffSchema = z.strictObject({
  id: allowBlank(idSchema),
  name: nameSchema,
  phone: allowBlank(phoneSchema),
  email: allowBlank(emailSchema),
  role: allowBlank(z.enum(ROLES, 'Choose a role')),
  isDoctor: flagSchema,
  takesBookings: flagSchema,
  active: flagSchema,
  startDay: allowBlank(daySchema),
  lastDay: allowBlank(daySchema),
  payBasis: allowBlank(z.enum(['monthly', 'hourly'], 'Choose monthly or hourly')),
  baseRate: allowBlank(amountSchema),
  rateFrom: allowBlank(monthSchema),
  commissionRates: allowBlank(commissionRatesSchema),
});
