import { formatConflict } from '@bluebell/functions/domain/availability/conflictText';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { unique } from 'remeda';
import { APPOINTMENT_STATUS_DISPLAY } from '../appointmentStatuses';

function formatConflicts({ conflicts, visitCount, canOverride }, { timezone }) {
  const lines = conflicts.map(
    (conflict) => `${formatDay(conflict.day, 'EEE d MMM')}: ${formatConflict(conflict, timezone)}`,
  );
  const heading = visitCount > 1 ? `${visitCount} visits clash.` : 'This time clashes.';
  return [heading, ...unique(lines), ...(canOverride ? [] : ['Choose another time, or ask a manager.'])].join('\n');
}

const getStatusLabel = (status) => APPOINTMENT_STATUS_DISPLAY[status].label;

export default {
  appointment_conflict: formatConflicts,
  appointment_not_editable: ({ status }) =>
    `This appointment is marked “${getStatusLabel(status)}” and can no longer be changed. Book a new one instead.`,
  appointment_too_long: 'These services take more than a day. Book them as separate appointments.',
  invalid_status_transition: ({ status }) =>
    `This appointment is now marked “${getStatusLabel(status)}”. Check it and try again.`,
  no_free_time: ({ dayCount }) => `Nobody who does this is free in the next ${dayCount} days. Choose a later day.`,
  no_status_to_undo: 'There is no status change to take back.',
  room_limit_reached: ({ limit }) => `You can have up to ${limit} rooms and machines. Delete one first.`,
  service_not_bookable: ({ name }) => `${name} is no longer offered. Choose another service.`,
  staff_not_bookable: ({ name }) => `${name} no longer works here. Choose someone else.`,
  status_undo_invoiced: 'This visit is on an invoice. Void the invoice first.',
  waiting_days_past: 'Choose today or a later day',
};
