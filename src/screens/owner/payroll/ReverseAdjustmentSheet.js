import { idWithReasonSchema } from '@bluebell/functions/domain/fieldSchemas';
import ReasonSheet from '../../../components/form/ReasonSheet';
import useSalon from '../../../hooks/useSalon';

export default function ReverseAdjustmentSheet({ line, onSaved, onClose }) {
  const { formatMoney } = useSalon();
  const cashBookText = line.kind === 'advance' ? ', and the money returns to the cash book' : '';

  return (
    <ReasonSheet
      title={`Take back the ${line.kind} of ${formatMoney(Math.abs(line.amount))}?`}
      subtitle={`An opposite line goes on the payslip${cashBookText}`}
      command="reversePayAdjustment"
      schema={idWithReasonSchema}
      id={line.id}
      submitLabel="Take back"
      successMessage="Taken back"
      onSaved={onSaved}
      onClose={onClose}
    />
  );
}
