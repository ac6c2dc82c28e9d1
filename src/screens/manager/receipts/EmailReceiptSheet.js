import { emailReceiptSchema } from '@bluebell/functions/domain/receipts/schemas';
import EmailInput from '../../../components/form/EmailInput';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import useCommandForm from '../../../hooks/useCommandForm';
import { showAlert, showToast } from '../../../store/feedback';

const SEND_ERROR_MESSAGES = {
  rejected: 'The mail server refused this address. Check its spelling.',
  unavailable: 'The mail server could not be reached. Try again in a moment.',
  unknown: 'The connection dropped, so the receipt may have gone. Ask the customer before you send it again.',
};

export default function EmailReceiptSheet({ source: { kind, id }, email, onClose }) {
  function handleSaved({ sendError }) {
    if (sendError) {
      showAlert({ title: 'Sending did not finish', message: SEND_ERROR_MESSAGES[sendError] });
      return;
    }
    onClose();
    showToast('Receipt sent');
  }

  const form = useCommandForm({
    command: 'emailReceipt',
    schema: emailReceiptSchema,
    initialValues: { kind, id, email: email ?? '' },
    onSaved: handleSaved,
  });

  return (
    <FormSheet title="E-mail the receipt" form={form} submit={{ label: 'Send receipt' }} onClose={onClose}>
      <Field name="email" label="Send to" as={EmailInput} autoFocus={!email} onSubmitEditing={form.submitForm} />
    </FormSheet>
  );
}
