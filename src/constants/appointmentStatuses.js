export const APPOINTMENT_STATUS_DISPLAY = {
  requested: { label: 'Requested', hue: 'orange', icon: 'time' },
  confirmed: { label: 'Confirmed', hue: 'green', icon: 'checkmark-circle' },
  checked_in: { label: 'Checked in', hue: 'purple', icon: 'enter' },
  completed: { label: 'Completed', hue: 'sky', icon: 'checkmark-done' },
  cancelled: { label: 'Cancelled', hue: 'grey', icon: 'close-circle' },
  no_show: { label: 'No-show', hue: 'red', icon: 'ban' },
};
