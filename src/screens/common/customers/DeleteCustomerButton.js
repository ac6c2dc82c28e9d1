import Button from '../../../components/Button';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCommand from '../../../hooks/useCommand';
import { askConfirmation } from '../../../store/feedback';

export default function DeleteCustomerButton({ customer }) {
  const { openScreen } = useAppNavigation();
  const deleteCustomer = useCommand('deleteCustomer', { successMessage: 'Customer deleted' });

  async function handlePress() {
    const isConfirmed = await askConfirmation({
      title: `Delete ${customer.name}?`,
      message:
        'Their personal details are erased for good, and their upcoming visits are cancelled. Invoices, totals and signed clinical notes are kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await deleteCustomer.run({ id: customer.id }))) openScreen('Customers');
  }

  return (
    <Button
      label="Delete customer"
      icon="trash"
      variant="danger"
      isWrite
      isBusy={deleteCustomer.isBusy}
      onPress={handlePress}
    />
  );
}
