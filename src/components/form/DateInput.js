import { fromLocalDate, toLocalDate } from '@bluebell/functions/domain/time/days';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import useSalon from '../../hooks/useSalon';
import NativeDateTimeInput from './NativeDateTimeInput';

/** `value`, `minDay` and `maxDay` are days (`YYYY-MM-DD`). With `isClearable`, `value` may become null. */
export default function DateInput({ label, value, onChange, error, minDay, maxDay, isClearable = false }) {
  const { today } = useSalon();
  return (
    <NativeDateTimeInput
      mode="date"
      label={label}
      text={value && formatDay(value, 'd MMM yyyy')}
      date={toLocalDate(value ?? today)}
      minimumDate={minDay ? toLocalDate(minDay) : undefined}
      maximumDate={maxDay ? toLocalDate(maxDay) : undefined}
      error={error}
      onPick={(date) => onChange(fromLocalDate(date))}
      onClear={isClearable && (() => onChange(null))}
    />
  );
}
