import { saveTimeOffSchema } from '@bluebell/functions/domain/schedules/schemas';
import { omit } from 'remeda';
import DeleteRecordButton from '../../../components/DeleteRecordButton';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import SwitchRow from '../../../components/form/SwitchRow';
import useCommandForm from '../../../hooks/useCommandForm';
import DayRangeFields from './DayRangeFields';
import PeriodFields from './PeriodFields';

const DEFAULT_PERIOD = { startMinute: 9 * 60, endMinute: 12 * 60 };

export default function TimeOffSheet({ timeOff, memberName, onClose }) {
  const form = useCommandForm({
    command: 'saveTimeOff',
    schema: saveTimeOffSchema,
    initialValues: omit(timeOff, ['occupiedDays']),
    successMessage: 'Time off saved',
    onSaved: onClose,
  });

  return (
    <FormSheet
      title={`Time off for ${memberName}`}
      subtitle="Visits that are already booked stay on the calendar."
      form={form}
      submit={{ label: 'Save time off' }}
      onClose={onClose}
    >
      <DayRangeFields />
      <SwitchRow
        label="All day"
        value={!form.values.hours}
        onChange={(isAllDay) => form.setFieldValue('hours', isAllDay ? null : DEFAULT_PERIOD)}
      />
      {form.values.hours && <PeriodFields name="hours" />}
      <Field name="note" label="Reason" placeholder="Holiday" hint="The whole team can see this." />
      {timeOff.id ? (
        <DeleteRecordButton
          command="deleteTimeOff"
          id={timeOff.id}
          label="Remove time off"
          message={`${memberName} can be booked on these days again.`}
          onDeleted={onClose}
        />
      ) : null}
    </FormSheet>
  );
}
