import { formatCardRemainder } from '@bluebell/functions/domain/cards/cardText';
import { getCardStatus } from '@bluebell/functions/domain/posting/cardBalance';
import { formatRelativeDay } from '@bluebell/functions/domain/time/timeText';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import { CARD_STATUS_DISPLAY, getCardKindDisplay } from './cardDisplay';

export default function CardRow({ card, title = card.name, caption }) {
  const { business, today } = useSalon();
  const { openScreen } = useAppNavigation();
  const status = getCardStatus(card, today);

  return (
    <ListRow
      icon={getCardKindDisplay(card).icon}
      hue="pink"
      title={title}
      caption={caption}
      value={formatCardRemainder(card, business)}
      valueCaption={status === 'active' && card.expiresAt && `Last day: ${formatRelativeDay(card.expiresAt, today)}`}
      badge={status !== 'active' && CARD_STATUS_DISPLAY[status]}
      onPress={() => openScreen('Card', { id: card.id })}
    />
  );
}
