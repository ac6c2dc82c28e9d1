import { voidDeliverySchema } from '@bluebell/functions/domain/inventory/schemas';
import { formatSignedMoney } from '@bluebell/functions/domain/money/amountText';
import AmountRow from '../../../components/AmountRow';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import { ACCOUNT_LABELS } from '../../../constants/moneyLabels';
import useCommandForm from '../../../hooks/useCommandForm';
import useSalon from '../../../hooks/useSalon';
import { formatSignedQuantity } from './inventoryDisplay';

export default function VoidDeliverySheet({ delivery, onClose }) {
  const { business } = useSalon();
  const form = useCommandForm({
    command: 'voidDelivery',
    schema: voidDeliverySchema,
    initialValues: { id: delivery.id, reason: '' },
    successMessage: 'Delivery voided',
    onSaved: onClose,
  });

  return (
    <FormSheet
      title="Void this delivery?"
      subtitle="These changes are posted today. The delivery stays in the history."
      form={form}
      submit={{ label: 'Void delivery', variant: 'danger' }}
      onClose={onClose}
    >
      {delivery.lines.map((line, index) => (
        <AmountRow key={index} label={line.name} value={formatSignedQuantity(-line.qty, line.unit)} />
      ))}
      {delivery.account ? (
        <AmountRow
          label={ACCOUNT_LABELS[delivery.account]}
          value={formatSignedMoney(delivery.totalCost, business)}
          color="success"
        />
      ) : null}
      <Field name="reason" label="Reason" placeholder="Entered twice, wrong quantity, sent back…" />
    </FormSheet>
  );
}
