import { transferCardSchema } from '@bluebell/functions/domain/cards/schemas';
import CustomerInput from '../../../components/customers/CustomerInput';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import useCommandForm from '../../../hooks/useCommandForm';

export default function TransferCardSheet({ card, onClose }) {
  const form = useCommandForm({
    command: 'transferCard',
    schema: transferCardSchema,
    initialValues: { id: card.id, customerId: null, reason: '' },
    successMessage: 'Card handed over',
    onSaved: onClose,
  });

  return (
    <FormSheet
      title="Hand the card over"
      subtitle="All that is left goes to the other customer. The end date stays."
      form={form}
      submit={{ label: 'Hand over card' }}
      onClose={onClose}
    >
      <Field name="customerId" label="New holder" as={CustomerInput} />
      <Field name="reason" label="Reason" placeholder="Optional" />
    </FormSheet>
  );
}
