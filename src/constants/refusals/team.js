import { formatMoney } from '@bluebell/functions/domain/money/amountText';
import { formatCount } from '@bluebell/functions/domain/text';
import { formatDateTime, formatTime } from '@bluebell/functions/domain/time/timeText';

export default {
  too_many_staff: ({ limit }) => `A business can have at most ${limit} people on file.`,
  last_owner: 'A business needs an owner. Make someone who has signed in an owner first.',
  staff_email_taken: ({ name, active }) =>
    active ? `${name} already has this address.` : `${name} had this address. Reactivate them instead.`,
  staff_not_invitable: 'Only an active person with an e-mail address can be invited.',
  invitation_already_accepted: 'They have already accepted. To take away their access, deactivate them.',

  already_clocked_in: 'You were already clocked in at that time.',
  not_clocked_in: 'You had no open shift at that time.',
  shift_removed: 'This shift was removed. Add a new one instead.',
  shift_staff_mismatch: 'A shift cannot move to another person. Remove it and add a new one.',
  shift_in_future: 'Choose today or an earlier day.',
  shift_overlap: ({ clockIn, clockOut }, { timezone }) =>
    clockOut
      ? `This overlaps their shift of ${formatDateTime(clockIn, timezone)}–${formatTime(clockOut, timezone)}.`
      : `Their shift of ${formatDateTime(clockIn, timezone)} is still open. Close that one first.`,

  payroll_already_paid: 'This month is already paid. Put any change on the next payslip.',
  payroll_month_not_started: 'This month has not started yet. To pay early, give an advance.',
  payroll_has_flagged_shifts: ({ flaggedShiftCount }) =>
    `Correct ${formatCount(flaggedShiftCount, 'flagged shift')} in Timekeeping first.`,
  payable_changed: ({ payable }, business) =>
    `The amount has just changed to ${formatMoney(payable, business)}. Check it and confirm again.`,
  adjustment_not_reversible: 'This line has already been taken back, or follows from another record.',
};
