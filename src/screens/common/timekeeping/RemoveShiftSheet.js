import { idWithReasonSchema } from '@bluebell/functions/domain/fieldSchemas';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import useCommandForm from '../../../hooks/useCommandForm';

export default function RemoveShiftSheet({ shift, onClose }) {
  const form = useCommandForm({
    command: 'removeTimeEntry',
    schema: idWithReasonSchema,
    initialValues: { id: shift.id, reason: '' },
    successMessage: 'Shift removed',
    onSaved: onClose,
  });

  return (
    <FormSheet
      title="Remove this shift?"
      subtitle="It stays in the table, but no longer counts towards pay"
      form={form}
      submit={{ label: 'Remove shift', variant: 'danger' }}
      onClose={onClose}
    >
      <Field name="reason" label="Reason" placeholder="For example: clocked in by mistake" autoFocus />
    </FormSheet>
  );
}
