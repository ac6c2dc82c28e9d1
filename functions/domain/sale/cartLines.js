import { multiplyByQuantity } from '../quantity.js';

const COLLECTION_BY_KIND = { service: 'services', product: 'products', card: 'cardTemplates' };

export function getCatalogItem({ kind, refId }, facts) {
  return facts[COLLECTION_BY_KIND[kind]][refId];
}

/** Completes a line of the `checkout` input with its name, price and performer. Checks nothing. */
export function resolveLine(cartLine, facts) {
  const { kind, refId, qty } = cartLine;
  const item = getCatalogItem(cartLine, facts);
  const appointment = cartLine.appointmentId ? facts.appointments[cartLine.appointmentId] : null;
  const bookedItem = appointment?.items.find(({ serviceId }) => serviceId === refId);
  const listPrice = (bookedItem ?? item).price;
  const unitPrice = cartLine.unitPrice ?? listPrice;
  const defaultPerformerId = kind === 'service' ? appointment?.staffId : facts.cashierId;

  return {
    kind,
    refId,
    name: item.name,
    cardKind: kind === 'card' ? item.kind : null,
    qty,
    listPrice,
    unitPrice,
    subtotal: multiplyByQuantity(unitPrice, qty),
    manualDiscount: cartLine.courseCardId ? 0 : (cartLine.discount ?? 0),
    reason: cartLine.reason ?? '',
    performerId: cartLine.performerId ?? defaultPerformerId ?? null,
    appointmentId: cartLine.appointmentId ?? null,
    courseCardId: cartLine.courseCardId ?? null,
  };
}

/** Neither applies to a line that a course covers, or to buying a prepaid card or gift voucher. */
export function acceptsVoucherAndPrepaid(line) {
  return !line.courseCardId && line.cardKind !== 'prepaid';
}

export function isUnbookedService(line) {
  return line.kind === 'service' && !line.appointmentId;
}
