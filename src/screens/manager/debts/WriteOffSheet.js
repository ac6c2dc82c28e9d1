import { sumDebt } from '@bluebell/functions/domain/debts/openInvoices';
import { writeOffDebtSchema } from '@bluebell/functions/domain/debts/schemas';
import AmountInput from '../../../components/form/AmountInput';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import useCommandForm from '../../../hooks/useCommandForm';
import AllocationPreview from './AllocationPreview';

export default function WriteOffSheet({ customerId, openInvoices, onClose }) {
  const form = useCommandForm({
    command: 'writeOffDebt',
    schema: writeOffDebtSchema,
    initialValues: { customerId, amount: sumDebt(openInvoices), reason: '' },
    successMessage: 'Debt written off',
    onSaved: onClose,
  });

  return (
    <FormSheet
      title="Write off debt"
      subtitle="No money moves. The customer stops owing this amount, and today’s profit falls by it."
      form={form}
      submit={{ label: 'Write it off', variant: 'danger' }}
      onClose={onClose}
    >
      <Field name="amount" label="Amount" as={AmountInput} />
      <Field name="reason" label="Reason" placeholder="Moved away, cannot be reached…" />
      <AllocationPreview openInvoices={openInvoices} amount={form.values.amount} />
    </FormSheet>
  );
}
