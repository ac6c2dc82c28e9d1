import { WEEKDAYS } from '@bluebell/functions/domain/time/days';
import Chip from '../../../components/Chip';
import Row from '../../../components/Row';
import { formatWeekday } from './scheduleText';

/** `value` is a list of weekdays, with Monday as 1. */
export default function WeekdaysInput({ label, value, onChange }) {
  return (
    <Row wrap role="group" aria-label={label}>
      {WEEKDAYS.map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Chip
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            label={formatWeekday(weekday, 'EEE')}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? value.filter((other) => other !== weekday) : [...value, weekday])}
          />
        );
      })}
    </Row>
  );
}
