import { formatCardUnits } from '@bluebell/functions/domain/cards/cardText';
import { idWithReasonSchema } from '@bluebell/functions/domain/fieldSchemas';
import { getRemainingUnits } from '@bluebell/functions/domain/posting/cardBalance';
import ReasonSheet from '../../../components/form/ReasonSheet';
import useSalon from '../../../hooks/useSalon';

export default function CancelCardSheet({ card, onClose }) {
  const { business } = useSalon();
  const remainderText = formatCardUnits(card.kind, getRemainingUnits(card), business);

  return (
    <ReasonSheet
      title={`Cancel ${card.name}?`}
      subtitle={`The customer loses the ${remainderText} left on it. No money moves, and this cannot be undone.`}
      command="cancelCard"
      schema={idWithReasonSchema}
      id={card.id}
      submitLabel="Cancel it"
      successMessage="Card cancelled"
      onClose={onClose}
    />
  );
}
