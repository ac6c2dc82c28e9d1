import { saveStaffSchema } from '@bluebell/functions/domain/staff/schemas';
import AppText from '../../../components/AppText';
import DateInput from '../../../components/form/DateInput';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import useCommandForm from '../../../hooks/useCommandForm';
import useSalon from '../../../hooks/useSalon';

export default function DeactivateSheet({ member, onSaved, onClose }) {
  const { today } = useSalon();
  const form = useCommandForm({
    command: 'saveStaff',
    schema: saveStaffSchema,
    initialValues: { id: member.id, name: member.name, active: false, lastDay: today },
    successMessage: `${member.name} no longer has access`,
    onSaved,
  });

  return (
    <FormSheet
      title={`Deactivate ${member.name}?`}
      form={form}
      submit={{ label: 'Deactivate now', variant: 'danger', isAllowedWhenReadOnly: true }}
      onClose={onClose}
    >
      <AppText color="secondary">
        They lose access at once. Their visits, shifts and payslips are kept, and you can reactivate them later.
      </AppText>
      <Field
        name="lastDay"
        label="Last working day"
        hint="Monthly pay ends with that month. Settle a part month with a deduction."
        as={DateInput}
        maxDay={today}
      />
    </FormSheet>
  );
}
