import { MAX_PARKED_CARTS } from '@bluebell/functions/domain/sale/schemas';

const MAX_UNBILLED_VISIT_COUNT = 30;
const MAX_PROMOTION_COUNT = 30;
const UNBILLED_CONDITIONS = [
  ['status', '==', 'completed'],
  ['invoiceId', '==', null],
];

export const PARKED_CARTS_QUERY = {
  collection: 'parkedCarts',
  orderBy: [['parkedAt', 'asc']],
  limit: MAX_PARKED_CARTS,
};

export const PROMOTIONS_QUERY = {
  collection: 'vouchers',
  where: [
    ['isPromotion', '==', true],
    ['active', '==', true],
  ],
  orderBy: [['createdAt', 'desc']],
  limit: MAX_PROMOTION_COUNT,
};

export function buildVoucherCodeQuery(code) {
  return { collection: 'vouchers', where: [['code', '==', code]], limit: 1 };
}

export function buildGiftCardsQuery(codes) {
  return { collection: 'cards', where: [['code', 'in', codes]], limit: codes.length };
}

export function buildUnbilledVisitsQuery(customerId) {
  return {
    collection: 'appointments',
    where: [['customerId', '==', customerId], ...UNBILLED_CONDITIONS],
    orderBy: [['start', 'desc']],
    limit: MAX_UNBILLED_VISIT_COUNT,
  };
}

export function buildUnbilledDayVisitsQuery(day) {
  return {
    collection: 'appointments',
    where: [['day', '==', day], ...UNBILLED_CONDITIONS],
    limit: MAX_UNBILLED_VISIT_COUNT,
  };
}
