import { workingDaySchema } from '@bluebell/functions/domain/schedules/schemas';
import { fromKeys } from 'remeda';
import { z } from 'zod';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import SwitchRow from '../../../components/form/SwitchRow';
import useForm from '../../../hooks/useForm';
import BreakFields from './BreakFields';
import PeriodFields from './PeriodFields';
import WeekdaysInput from './WeekdaysInput';

const DEFAULT_WORKING_DAY = { startMinute: 9 * 60, endMinute: 18 * 60, breaks: [] };

const workingDayFormSchema = z.object({
  weekdays: z.array(z.int()).min(1, 'Choose a day'),
  hours: workingDaySchema.nullable(),
});

/** Gives one or more weekdays the same hours. `onSave` receives the whole week, and resolves to null on a refusal. */
export default function WorkingDaySheet({ memberName, workingHours, weekdays, onSave, onClose }) {
  const form = useForm({
    schema: workingDayFormSchema,
    initialValues: { weekdays, hours: workingHours ? workingHours[weekdays[0]] : DEFAULT_WORKING_DAY },
    async onSubmit(values) {
      if (await onSave({ ...workingHours, ...fromKeys(values.weekdays, () => values.hours) })) onClose();
    },
  });

  return (
    <FormSheet title="Working day" subtitle={memberName} form={form} submit={{ label: 'Save hours' }} onClose={onClose}>
      <Field name="weekdays" label="Days" as={WeekdaysInput} />
      <SwitchRow
        label="Works on these days"
        value={Boolean(form.values.hours)}
        onChange={(isWorking) => form.setFieldValue('hours', isWorking ? DEFAULT_WORKING_DAY : null)}
      />
      {form.values.hours && (
        <>
          <PeriodFields name="hours" />
          <BreakFields name="hours.breaks" />
        </>
      )}
    </FormSheet>
  );
}
