import { MINUTES_PER_DAY } from '@bluebell/functions/domain/time/durations';
import { formatMinuteOfDay } from '@bluebell/functions/domain/time/timeText';
import BrowserDateTimeInput from './BrowserDateTimeInput';

function parseMinuteOfDay(text) {
  const [hours, minutes] = text.split(':').map(Number);
  return hours * 60 + minutes;
}

export default function TimeInput({ label, value = null, onChange, error }) {
  return (
    <BrowserDateTimeInput
      type="time"
      label={label}
      value={value === null ? null : formatMinuteOfDay(value % MINUTES_PER_DAY).padStart(5, '0')}
      onChange={(text) => onChange(parseMinuteOfDay(text))}
      error={error}
    />
  );
}
