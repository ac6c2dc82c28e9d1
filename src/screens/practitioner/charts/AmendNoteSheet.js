import { amendVisitNoteSchema } from '@bluebell/functions/domain/clinical/schemas';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import useCommandForm from '../../../hooks/useCommandForm';

export default function AmendNoteSheet({ noteId, onSaved, onClose }) {
  const form = useCommandForm({
    command: 'amendVisitNote',
    schema: amendVisitNoteSchema,
    initialValues: { id: noteId, text: '' },
    successMessage: 'Amendment added',
    onSaved() {
      onSaved();
      onClose();
    },
  });

  return (
    <FormSheet
      title="Add amendment"
      subtitle="It is dated and goes under the original. Neither can be changed afterwards."
      form={form}
      submit={{ label: 'Sign amendment' }}
      onClose={onClose}
    >
      <Field name="text" label="Correction or addition" multiline autoFocus />
    </FormSheet>
  );
}
