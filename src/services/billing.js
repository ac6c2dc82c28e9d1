import { getSubscriptionStatus } from '@bluebell/functions/domain/subscription/status';
import { getServerNow } from './serverClock';

/**
 * The billing interface. This release has no store billing, so an operator starts each subscription.
 * - `getStatus(business)` resolves to `{ subscriptionStatus, storeState, priceText, contactEmail }`, where
 *   `storeState` is `available`, `pending` or `unavailable`.
 * - `purchase()` resolves to `succeeded`, `pending`, `cancelled`, `failed` or `unavailable`.
 */
export default {
  async getStatus(business) {
    return {
      subscriptionStatus: getSubscriptionStatus(business, getServerNow()),
      storeState: 'unavailable',
      priceText: null,
      contactEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    };
  },

  async purchase() {
    return 'unavailable';
  },
};
