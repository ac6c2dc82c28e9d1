import { formatMinuteOfDay } from '@bluebell/functions/domain/time/timeText';
import NativeDateTimeInput from './NativeDateTimeInput';

const DEFAULT_MINUTE_OF_DAY = 9 * 60;

/** `value` is the minute of the day. */
export default function TimeInput({ label, value = null, onChange, error }) {
  return (
    <NativeDateTimeInput
      mode="time"
      label={label}
      text={value === null ? '' : formatMinuteOfDay(value)}
      date={new Date(2000, 0, 1, 0, value ?? DEFAULT_MINUTE_OF_DAY)}
      error={error}
      onPick={(date) => onChange(date.getHours() * 60 + date.getMinutes())}
    />
  );
}
