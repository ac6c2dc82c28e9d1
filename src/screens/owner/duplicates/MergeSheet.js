import { mergeCustomersSchema } from '@bluebell/functions/domain/customers/schemas';
import Button from '../../../components/Button';
import FormSheet from '../../../components/form/FormSheet';
import Notice from '../../../components/Notice';
import useCommandForm from '../../../hooks/useCommandForm';
import MergeCandidateField from './MergeCandidateField';

export default function MergeSheet({ initialValues, onClose }) {
  const form = useCommandForm({
    command: 'mergeCustomers',
    schema: mergeCustomersSchema,
    initialValues,
    successMessage: 'Customers merged',
    onSaved: onClose,
  });
  const { keptId, duplicateId } = form.values;

  return (
    <FormSheet title="Merge two customers" form={form} submit={{ label: 'Merge' }} onClose={onClose}>
      <MergeCandidateField name="keptId" label="Customer to keep" />
      <Button
        label="Swap"
        icon="swap-vertical"
        variant="link"
        onPress={() => form.setValues({ keptId: duplicateId, duplicateId: keptId })}
      />
      <MergeCandidateField name="duplicateId" label="Duplicate to remove" />
      <Notice message="Visits, invoices, cards, debt and chart move to the customer you keep. A merge cannot be undone." />
    </FormSheet>
  );
}
