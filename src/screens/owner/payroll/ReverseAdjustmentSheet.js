import { idWithReasonSchema } from '@bluebell/functions/domain/fieldSchemas';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import useCommandForm from '../../../hooks/useCommandForm';
import useSalon from '../../../hooks/useSalon';

export default function ReverseAdjustmentSheet({ line, onSaved, onClose }) {
  const { formatMoney } = useSalon();
  const form = useCommandForm({
    command: 'reversePayAdjustment',
    schema: idWithReasonSchema,
    initialValues: { id: line.id, reason: '' },
    successMessage: 'Taken back',
    onSaved,
  });
  const cashBookText = line.kind === 'advance' ? ', and the money returns to the cash book' : '';

  return (
    <FormSheet
      title={`Take back the ${line.kind} of ${formatMoney(Math.abs(line.amount))}?`}
      subtitle={`An opposite line goes on the payslip${cashBookText}`}
      form={form}
      submit={{ label: 'Take back', variant: 'danger' }}
      onClose={onClose}
    >
      <Field name="reason" label="Reason" autoFocus />
    </FormSheet>
  );
}
