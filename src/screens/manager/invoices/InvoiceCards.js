import { formatCardRemainder } from '@bluebell/functions/domain/cards/cardText';
import { joinCaption } from '@bluebell/functions/domain/text';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import { getCardKindDisplay } from '../cards/cardDisplay';

/** The cards that an invoice sold or was paid with, as they stood after the sale. */
export default function InvoiceCards({ cards }) {
  const { business } = useSalon();
  const { openScreen } = useAppNavigation();

  return (
    <ListCard title="Cards">
      {cards.map((card) => (
        <ListRow
          key={card.id}
          icon={getCardKindDisplay(card).icon}
          hue="pink"
          title={card.name}
          caption={joinCaption(`${formatCardRemainder(card, business)} after this sale`, card.code)}
          onPress={() => openScreen('Card', { id: card.id })}
        />
      ))}
    </ListCard>
  );
}
