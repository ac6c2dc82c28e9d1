import { MINUTE_MS } from '../time/durations.js';
import { isOverlapping } from './intervals.js';

/** Rooms are shared, so colleagues' appointments affect a booking only when this is true. */
export function needsRoom(services) {
  return services.some((service) => service.roomIds.length > 0);
}

/**
 * Gives each service that needs a room the first free one of its `roomIds`, for its duration and clean-up.
 * When none is free the service takes the first, so that an overridden booking still holds a room.
 */
export function assignRooms({ start, services, otherRoomBookings }) {
  const roomBookings = [];
  const conflicts = [];
  let serviceStart = start;

  for (const { name, durationMin, cleanupMin, roomIds } of services) {
    const interval = { start: serviceStart, end: serviceStart + (durationMin + cleanupMin) * MINUTE_MS };
    serviceStart += durationMin * MINUTE_MS;
    if (roomIds.length === 0) continue;

    const overlappingBookings = otherRoomBookings.filter((booking) => isOverlapping(booking, interval));
    const freeRoomId = roomIds.find((roomId) => overlappingBookings.every((booking) => booking.roomId !== roomId));
    roomBookings.push({ roomId: freeRoomId ?? roomIds[0], ...interval });
    if (!freeRoomId) conflicts.push({ kind: 'room', serviceName: name, ...interval });
  }
  return { roomBookings, conflicts };
}
