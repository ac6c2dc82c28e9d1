import { idWithReasonSchema } from '@bluebell/functions/domain/fieldSchemas';
import ReasonSheet from '../../../components/form/ReasonSheet';

export default function RemoveShiftSheet({ shift, onClose }) {
  return (
    <ReasonSheet
      title="Remove this shift?"
      subtitle="It stays in the table, but no longer counts towards pay"
      command="removeTimeEntry"
      schema={idWithReasonSchema}
      id={shift.id}
      placeholder="Such as a clock-in by mistake"
      submitLabel="Remove shift"
      successMessage="Shift removed"
      onClose={onClose}
    />
  );
}
