import { idWithReasonSchema } from '@bluebell/functions/domain/fieldSchemas';
import { formatSignedMoney } from '@bluebell/functions/domain/money/amountText';
import AmountRow from '../../../components/AmountRow';
import ReasonSheet from '../../../components/form/ReasonSheet';
import { ACCOUNT_LABELS } from '../../../constants/moneyLabels';
import useSalon from '../../../hooks/useSalon';
import { formatSignedQuantity } from './inventoryDisplay';

export default function VoidDeliverySheet({ delivery, onClose }) {
  const { business } = useSalon();

  return (
    <ReasonSheet
      title="Void this delivery?"
      subtitle="These changes are dated today. The delivery stays in the history."
      command="voidDelivery"
      schema={idWithReasonSchema}
      id={delivery.id}
      placeholder="Entered twice, sent back…"
      submitLabel="Void delivery"
      successMessage="Delivery voided"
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
    </ReasonSheet>
  );
}
