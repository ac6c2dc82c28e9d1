import { MINUTES_PER_DAY } from '@bluebell/functions/domain/time/durations';
import { useFormikContext } from 'formik';
import Field from '../../../components/form/Field';
import TimeInput from '../../../components/form/TimeInput';
import Grid from '../../../components/Grid';

/** The start and end of the `{ startMinute, endMinute }` at `name`. An end of 0:00 is the end of the day. */
export default function PeriodFields({ name, startLabel = 'From', endLabel = 'Until' }) {
  const { setFieldValue } = useFormikContext();
  const endName = `${name}.endMinute`;
  return (
    <Grid columns={2}>
      <Field name={`${name}.startMinute`} label={startLabel} as={TimeInput} />
      <Field
        name={endName}
        label={endLabel}
        as={TimeInput}
        onChange={(minute) => setFieldValue(endName, minute || MINUTES_PER_DAY)}
      />
    </Grid>
  );
}
