import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useDisclosure from '../../../hooks/useDisclosure';
import CancelCardSheet from './CancelCardSheet';
import ExtendCardSheet from './ExtendCardSheet';
import TransferCardSheet from './TransferCardSheet';

export default function CardActions({ card }) {
  const { openScreen } = useAppNavigation();
  const extendSheet = useDisclosure();
  const transferSheet = useDisclosure();
  const cancelSheet = useDisclosure();
  const openRefund = () => openScreen('Refund', { id: card.invoiceId, cardId: card.id });
  const buttonProps = { variant: 'secondary', isCompact: true, isWrite: true };

  return (
    <>
      <ButtonRow>
        {card.expiresAt ? <Button {...buttonProps} label="Extend" icon="calendar" onPress={extendSheet.open} /> : null}
        {card.customerId ? (
          <Button {...buttonProps} label="Hand over" icon="people" onPress={transferSheet.open} />
        ) : null}
        {card.invoiceId ? (
          <Button {...buttonProps} label="Refund" icon="arrow-undo" onPress={openRefund} />
        ) : (
          <Button {...buttonProps} label="Cancel card" variant="danger" onPress={cancelSheet.open} />
        )}
      </ButtonRow>
      {extendSheet.isOpen && <ExtendCardSheet card={card} onClose={extendSheet.close} />}
      {transferSheet.isOpen && <TransferCardSheet card={card} onClose={transferSheet.close} />}
      {cancelSheet.isOpen && <CancelCardSheet card={card} onClose={cancelSheet.close} />}
    </>
  );
}
