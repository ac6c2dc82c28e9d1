import DeleteRecordButton from '../../../components/DeleteRecordButton';
import useAppNavigation from '../../../hooks/useAppNavigation';

export default function DeleteCustomerButton({ customer }) {
  const { openScreen } = useAppNavigation();
  return (
    <DeleteRecordButton
      command="deleteCustomer"
      id={customer.id}
      label="Delete customer"
      title={`Delete ${customer.name}?`}
      message="Their personal details are erased for good, and their upcoming visits are cancelled. Invoices, totals and signed clinical notes are kept."
      confirmLabel="Delete"
      successMessage="Customer deleted"
      onDeleted={() => openScreen('Customers')}
    />
  );
}
