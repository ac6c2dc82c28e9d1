import { saveCustomerSchema } from '@bluebell/functions/domain/customers/schemas';
import { parsePhone } from '@bluebell/functions/domain/phone';
import { askConfirmation } from '../store/feedback';
import useCommandForm from './useCommandForm';
import useCustomerDirectory from './useCustomerDirectory';
import useSalon from './useSalon';

/** The form behind `saveCustomer`. Two customers may share a phone, but saving the second asks first. */
export default function useCustomerForm({ initialValues, onSaved }) {
  const { business } = useSalon();
  const directory = useCustomerDirectory();

  function confirmSharedPhone(input) {
    const phone = parsePhone(input.phone, business.country);
    if (!phone || phone === directory.getEntry(input.id)?.phone) return true;
    const otherCustomer = directory.data?.find((entry) => entry.phone === phone);
    if (!otherCustomer) return true;
    return askConfirmation({
      title: 'This number is already on file',
      message: `${otherCustomer.name} has the same phone number. Save this customer with it too?`,
      confirmLabel: 'Save anyway',
    });
  }

  return useCommandForm({
    command: 'saveCustomer',
    schema: saveCustomerSchema,
    initialValues,
    successMessage: 'Customer saved',
    confirmSubmit: confirmSharedPhone,
    onSaved,
  });
}
