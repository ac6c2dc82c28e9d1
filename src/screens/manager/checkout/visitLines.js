export function listVisitLines({ id, items, staffId }) {
  return items.map(({ serviceId }) => ({
    kind: 'service',
    refId: serviceId,
    qty: 1,
    performerId: staffId,
    appointmentId: id,
  }));
}

export function isVisitInCart(appointment, cart) {
  return cart.lines.some((line) => line.appointmentId === appointment.id);
}
