import { formatCardRemainder, formatCardValidity } from '@bluebell/functions/domain/cards/cardText';
import { getCardStatus } from '@bluebell/functions/domain/posting/cardBalance';
import { joinCaption } from '@bluebell/functions/domain/text';
import MoneyCard from '../../../components/MoneyCard';
import ProgressBar from '../../../components/ProgressBar';
import useSalon from '../../../hooks/useSalon';
import { CARD_STATUS_DISPLAY, getCardKindDisplay } from './cardDisplay';

export default function CardFace({ card, onPress }) {
  const { business, today } = useSalon();
  const isCourse = card.kind === 'course';
  const status = getCardStatus(card, today);
  const hasRemainder = status === 'active' || status === 'expired';

  return (
    <MoneyCard
      tone={isCourse ? 'brand' : 'navy'}
      label={joinCaption(getCardKindDisplay(card).label, card.name)}
      value={formatCardRemainder(card, business)}
      valueVariant="title"
      caption={joinCaption(
        status !== 'active' && CARD_STATUS_DISPLAY[status].label,
        hasRemainder && formatCardValidity(card),
      )}
      onPress={onPress}
    >
      {isCourse && <ProgressBar label="Sessions left" fraction={card.sessionsLeft / card.sessions} isOnBrand />}
    </MoneyCard>
  );
}
