// The grid's content, in minutes of the day. A column is one staff member's day; a block is an appointment in it.
import { assignLanes } from '@bluebell/functions/domain/appointments/lanes';
import { listUnavailablePeriods } from '@bluebell/functions/domain/availability/unavailablePeriods';
import { isEmployedOnDay } from '@bluebell/functions/domain/staff/employment';
import { countDaysBetween } from '@bluebell/functions/domain/time/days';
import { MINUTE_MS, MINUTES_PER_DAY } from '@bluebell/functions/domain/time/durations';
import { getMinuteOfDay } from '@bluebell/functions/domain/time/zonedTime';
import { sortBy } from 'remeda';

export const GRID_SLOT_MINUTES = 30;
const MIN_BLOCK_MINUTES = 15;
const DEFAULT_HOURS = { startMinute: 7 * 60, endMinute: 21 * 60 };
const OFF_DUTY_DAY = { kind: 'off_duty', startMinute: 0, endMinute: MINUTES_PER_DAY };

/** The minutes of a visit that runs past midnight lie outside the day. */
function toSpan(appointment, day, timezone) {
  const { start, end, cleanupEnd } = appointment;
  const dayOffset = appointment.day === day ? 0 : countDaysBetween(day, appointment.day);
  const startMinute = dayOffset * MINUTES_PER_DAY + getMinuteOfDay(start, timezone);
  return {
    appointment,
    startMinute,
    endMinute: startMinute + Math.max(MIN_BLOCK_MINUTES, (end - start) / MINUTE_MS),
    cleanupEndMinute: startMinute + (cleanupEnd - start) / MINUTE_MS,
  };
}

/** A cancelled visit holds no time, so it leaves half of its slot free to be tapped. */
function narrowIfCancelled(block) {
  if (block.appointment.status !== 'cancelled') return block;
  return { ...block, laneCount: Math.max(2, block.laneCount), cleanupEndMinute: block.startMinute };
}

/** A former member keeps a column only for the visits that are still in it. */
function listShadedPeriods(calendar, member, day) {
  const hasLeft = !member.active && !isEmployedOnDay(member, day);
  return hasLeft ? [OFF_DUTY_DAY] : listUnavailablePeriods(calendar, member.id, day);
}

export function buildColumns(calendar, { days, staff }) {
  return days.flatMap((day, dayIndex) =>
    staff.map((member) => {
      const spans = calendar.appointments
        .filter((appointment) => appointment.staffId === member.id && appointment.occupiedDays.includes(day))
        .map((appointment) => toSpan(appointment, day, calendar.business.timezone));
      return {
        // The key leaves out the date, so that a change of day reuses the mounted slots.
        key: `${dayIndex}/${member.id}`,
        day,
        member,
        blocks: sortBy(assignLanes(spans).map(narrowIfCancelled), (block) => block.startMinute),
        unavailablePeriods: listShadedPeriods(calendar, member, day),
      };
    }),
  );
}

export function findColumnIndex(columns, { day, staffId }) {
  const staffColumnIndex = columns.findIndex((column) => column.day === day && column.member.id === staffId);
  return staffColumnIndex >= 0 ? staffColumnIndex : columns.findIndex((column) => column.day === day);
}

/** The whole hours that cover the opening hours and every block, with an hour to spare at both ends. */
export function getMinuteRange(business, columns) {
  const openingHours = Object.values(business.openingHours ?? {}).filter(Boolean);
  const spans = [
    ...(openingHours.length > 0 ? openingHours : [DEFAULT_HOURS]),
    ...columns.flatMap(({ blocks }) => blocks),
  ];
  const firstHour = Math.floor(Math.min(...spans.map((span) => span.startMinute)) / 60) - 1;
  const lastHour = Math.ceil(Math.max(...spans.map((span) => span.endMinute)) / 60) + 1;
  return { startMinute: Math.max(0, firstHour * 60), endMinute: Math.min(MINUTES_PER_DAY, lastHour * 60) };
}

/** A tap on a slot that a visit partly covers books from the end of that visit. */
export function getBookingMinute(column, slotMinute) {
  const endMinutes = column.blocks
    .filter((block) => block.startMinute <= slotMinute && block.cleanupEndMinute < slotMinute + GRID_SLOT_MINUTES)
    .map((block) => block.cleanupEndMinute);
  return Math.max(slotMinute, ...endMinutes);
}
