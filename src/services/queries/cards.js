import { addDays } from '@bluebell/functions/domain/time/days';

export const ENDING_SOON_DAY_COUNT = 30;
const MAX_CUSTOMER_CARDS = 100;

export function buildCardQuery(id) {
  return { collection: 'cards', id };
}

export function buildCardMovesQuery(cardId) {
  return { collection: 'cardMoves', where: [['cardId', '==', cardId]], orderBy: [['at', 'desc']] };
}

export function buildActiveCustomerCardsQuery(customerId) {
  return {
    collection: 'cards',
    where: [
      ['customerId', '==', customerId],
      ['status', '==', 'active'],
    ],
    limit: MAX_CUSTOMER_CARDS,
    persist: 'recent',
  };
}

export function buildAllCustomerCardsQuery(customerId) {
  return { collection: 'cards', where: [['customerId', '==', customerId]], orderBy: [['createdAt', 'desc']] };
}

export function buildEndingCardsQuery(today) {
  return {
    collection: 'cards',
    where: [
      ['status', '==', 'active'],
      ['expiresAt', '>=', today],
      ['expiresAt', '<=', addDays(today, ENDING_SOON_DAY_COUNT)],
    ],
    orderBy: [['expiresAt', 'asc']],
  };
}

export function buildCardsByStatusQuery(status) {
  return { collection: 'cards', where: [['status', '==', status]], orderBy: [['createdAt', 'desc']] };
}
