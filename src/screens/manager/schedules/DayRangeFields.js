import { useFormikContext } from 'formik';
import DateInput from '../../../components/form/DateInput';
import Field from '../../../components/form/Field';
import Grid from '../../../components/Grid';

/** The `fromDay` and `toDay` of the enclosing form. A later first day takes the last day with it. */
export default function DayRangeFields() {
  const { values, setValues } = useFormikContext();
  const selectFromDay = (fromDay) =>
    setValues({ ...values, fromDay, toDay: fromDay > values.toDay ? fromDay : values.toDay });
  return (
    <Grid columns={2}>
      <Field name="fromDay" label="First day" as={DateInput} onChange={selectFromDay} />
      <Field name="toDay" label="Last day" as={DateInput} />
    </Grid>
  );
}
