import { formatCardUnits } from '@bluebell/functions/domain/cards/cardText';
import { idWithReasonSchema } from '@bluebell/functions/domain/fieldSchemas';
import { getRemainingUnits } from '@bluebell/functions/domain/posting/cardBalance';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import useCommandForm from '../../../hooks/useCommandForm';
import useSalon from '../../../hooks/useSalon';

export default function CancelCardSheet({ card, onClose }) {
  const { business } = useSalon();
  const form = useCommandForm({
    command: 'cancelCard',
    schema: idWithReasonSchema,
    initialValues: { id: card.id, reason: '' },
    successMessage: 'Card cancelled',
    onSaved: onClose,
  });
  const remainderText = formatCardUnits(card.kind, getRemainingUnits(card), business);

  return (
    <FormSheet
      title={`Cancel ${card.name}?`}
      subtitle={`The customer loses the ${remainderText} left on it. No money moves, and this cannot be undone.`}
      form={form}
      submit={{ label: 'Cancel it', variant: 'danger' }}
      onClose={onClose}
    >
      <Field name="reason" label="Reason" />
    </FormSheet>
  );
}
