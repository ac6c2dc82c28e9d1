import { joinCaption } from '@bluebell/functions/domain/text';
import { saveTimeEntrySchema } from '@bluebell/functions/domain/timekeeping/schemas';
import { isOpenShift } from '@bluebell/functions/domain/timekeeping/shifts';
import AmountRow from '../../../components/AmountRow';
import DateInput from '../../../components/form/DateInput';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import SelectInput from '../../../components/form/SelectInput';
import SwitchField from '../../../components/form/SwitchField';
import TimeInput from '../../../components/form/TimeInput';
import Grid from '../../../components/Grid';
import { useStaff } from '../../../hooks/useCatalog';
import useCommandForm from '../../../hooks/useCommandForm';
import useSalon from '../../../hooks/useSalon';
import { toRecordOptions } from '../../../utils/options';
import { getInitialShiftValues, toTimeEntryInput } from './shiftFormValues';
import { formatShiftDuration, formatShiftTimes } from './shiftText';

/** Corrects `shift`, or without one adds a shift, with `staffId` preselected. */
export default function ShiftFormSheet({ shift, staffId, onClose }) {
  const { business, today } = useSalon();
  const { timezone } = business;
  const staff = useStaff();
  const toInput = (values) => toTimeEntryInput(values, { shift, timezone });
  const form = useCommandForm({
    command: 'saveTimeEntry',
    schema: saveTimeEntrySchema,
    initialValues: getInitialShiftValues({ shift, staffId, today, timezone }),
    toInput,
    successMessage: 'Shift saved',
    onSaved: onClose,
  });
  const draft = toInput(form.values);
  const wasOpen = Boolean(shift) && isOpenShift(shift);

  return (
    <FormSheet
      title={shift ? 'Correct shift' : 'Add shift'}
      subtitle={shift && 'The original times stay in its history'}
      form={form}
      submit={{ label: 'Save shift', isAllowedWhenReadOnly: wasOpen && !form.values.isStillOpen }}
      onClose={onClose}
    >
      {!shift && <Field name="staffId" label="Person" as={SelectInput} options={toRecordOptions(staff.data)} />}
      <Field name="day" label="Day" as={DateInput} maxDay={today} />
      <Grid columns={2}>
        <Field name="clockIn" label="Start" as={TimeInput} />
        {!form.values.isStillOpen && <Field name="clockOut" label="End" as={TimeInput} />}
      </Grid>
      {wasOpen && <SwitchField name="isStillOpen" label="Still at work" hint="Leaves the shift open" />}
      {draft.clockOut > draft.clockIn && (
        <AmountRow
          label={joinCaption('Length', formatShiftTimes(draft, timezone))}
          value={formatShiftDuration(draft)}
        />
      )}
      <Field name="reason" label="Reason" placeholder="Such as a missed clock-out" />
    </FormSheet>
  );
}
