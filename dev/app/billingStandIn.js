// Implements the interface of src/services/billing.js. BillingControls chooses what the next purchase does.
import releaseBilling from '../../src/services/billing';
import { callFunction } from '../../src/services/callables';

let nextOutcome = 'succeeded';
let hasPendingPurchase = false;

export function getNextOutcome() {
  return nextOutcome;
}

export function setNextOutcome(outcome) {
  nextOutcome = outcome;
  hasPendingPurchase = false;
}

export async function simulatePayment() {
  await callFunction('simulateBilling', { event: 'payment' });
  hasPendingPurchase = false;
}

export function simulateExpiry() {
  return callFunction('simulateBilling', { event: 'expiry' });
}

function getStoreState() {
  if (nextOutcome === 'unavailable') return 'unavailable';
  return hasPendingPurchase ? 'pending' : 'available';
}

export default {
  async getStatus(business) {
    return {
      ...(await releaseBilling.getStatus(business)),
      storeState: getStoreState(),
      priceText: '$29.00 a month',
      contactEmail: 'subscriptions@bluebell.example',
    };
  },

  async purchase() {
    if (nextOutcome === 'succeeded') await simulatePayment();
    hasPendingPurchase = nextOutcome === 'pending';
    return nextOutcome;
  },
};
