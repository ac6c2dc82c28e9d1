import { assertAcceptsRequests } from '../domain/bookings/requestRules.js';
import { freeTimesSchema } from '../domain/bookings/schemas.js';
import { createCustomerHandler } from './createCustomerHandler.js';
import { loadFreeTimes } from './loadFreeTimes.js';

export const listSalonFreeTimes = createCustomerHandler({
  schema: freeTimesSchema,
  isQuery: true,

  async execute(context) {
    assertAcceptsRequests(context);
    return { freeTimes: await loadFreeTimes(context, context.input) };
  },
});
