import { View } from 'react-native';
import SwitchRow from '../../../components/form/SwitchRow';
import Grid from '../../../components/Grid';
import useFormField from '../../../hooks/useFormField';
import PeriodFields from '../../manager/schedules/PeriodFields';

export const DEFAULT_DAY_HOURS = { startMinute: 9 * 60, endMinute: 18 * 60 };

/** Edits the form value `name`: `{ startMinute, endMinute }`, or null when closed. */
export default function WeekdayHoursField({ name, label }) {
  const { value: hours, onChange } = useFormField(name);
  return (
    <View role="group" aria-label={label}>
      <Grid>
        <SwitchRow
          label={label}
          hint={hours ? 'Open' : 'Closed'}
          value={hours !== null}
          onChange={(isOpen) => onChange(isOpen ? DEFAULT_DAY_HOURS : null)}
        />
        {hours && <PeriodFields name={name} />}
      </Grid>
    </View>
  );
}
