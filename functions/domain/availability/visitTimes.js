import { sumBy } from 'remeda';
import { MINUTE_MS } from '../time/durations.js';

/** The longest clean-up among `services` holds the staff member after the visit, without changing its `end`. */
export function getVisitTimes(start, services) {
  const end = start + sumBy(services, (service) => service.durationMin) * MINUTE_MS;
  const cleanupMin = Math.max(0, ...services.map((service) => service.cleanupMin));
  return { start, end, cleanupEnd: end + cleanupMin * MINUTE_MS };
}
