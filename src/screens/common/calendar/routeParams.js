// Params can come from a typed URL, so an invalid one counts as absent.
import { daySchema, instantSchema } from '@bluebell/functions/domain/fieldSchemas';

export function parseDayParam(text) {
  return daySchema.safeParse(text).data;
}

export function parseInstantParam(text) {
  return instantSchema.safeParse(Number(text)).data;
}

/** Today has no param, so that a calendar left open moves on at midnight. */
export function toDayParam(day, today) {
  return day === today ? undefined : day;
}
