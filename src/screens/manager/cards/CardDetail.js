import { getCardStatus, getRemainingUnits } from '@bluebell/functions/domain/posting/cardBalance';
import { joinCaption } from '@bluebell/functions/domain/text';
import FigureRow from '../../../components/FigureRow';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Stack from '../../../components/Stack';
import { useServices } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import CustomerLinkRow from '../invoices/CustomerLinkRow';
import CardActions from './CardActions';
import { CARD_STATUS_DISPLAY, getCardKindDisplay } from './cardDisplay';
import CardFace from './CardFace';
import CardHistory from './CardHistory';

export default function CardDetail({ card }) {
  const { today, formatMoney } = useSalon();
  const services = useServices();
  const status = CARD_STATUS_DISPLAY[getCardStatus(card, today)];
  const { customerId } = card;

  return (
    <Screen
      title={card.name}
      subtitle={joinCaption(`${getCardKindDisplay(card).label} card`, services.byId[card.serviceId]?.name)}
    >
      <Grid>
        <Stack>
          <CardFace card={card} />
          <FigureRow
            figures={[
              { label: 'Status', value: status.label, color: status.hue },
              { label: 'Price paid', value: formatMoney(card.pricePaid) },
              { label: 'Unused value', value: formatMoney(card.unusedValue) },
            ]}
          />
          <ListCard>
            {customerId ? (
              <CustomerLinkRow customerId={customerId} />
            ) : (
              <ListRow icon="gift" hue="pink" title={card.code} caption="Whoever has this code can spend it" />
            )}
          </ListCard>
          {getRemainingUnits(card) > 0 && <CardActions card={card} />}
        </Stack>
        <CardHistory card={card} />
      </Grid>
    </Screen>
  );
}
