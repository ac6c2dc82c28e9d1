import { MAX_DAYS_AHEAD, MAX_OPEN_REQUESTS } from '@bluebell/functions/domain/bookings/requestRules';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Fact from '../../../components/Fact';
import SwitchRow from '../../../components/form/SwitchRow';
import Screen from '../../../components/frame/Screen';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useCatalog';
import useCommand from '../../../hooks/useCommand';
import useSalon from '../../../hooks/useSalon';
import useWriteBlockReason from '../../../hooks/useWriteBlockReason';
import { showToast } from '../../../store/feedback';

export default function OnlineBookingScreen() {
  const { business, isReadOnly } = useSalon();
  const { openScreen } = useAppNavigation();
  const services = useServices();
  const saveBusiness = useCommand('saveBusiness');
  const blockReason = useWriteBlockReason({ isAllowedWhenReadOnly: true });

  async function setOnlineBooking(onlineBooking) {
    if (await saveBusiness.run({ onlineBooking })) showToast(`Online booking is ${onlineBooking ? 'on' : 'off'}`);
  }

  return (
    <Screen title="Online booking" subtitle="Requests from the customer app" isNarrow>
      <Card>
        <SwitchRow
          label="Take online requests"
          hint={
            isReadOnly
              ? 'New requests are paused until you subscribe.'
              : 'Customers see your services, prices, staff names and free times.'
          }
          value={business.onlineBooking}
          onChange={setOnlineBooking}
          disabled={saveBusiness.isBusy || blockReason !== null}
        />
        {business.onlineBooking && (
          <>
            <Divider />
            <Fact label="Business ID for the customer app" value={business.id} />
          </>
        )}
      </Card>
      {!business.openingHours && (
        <Notice
          message="Without opening hours, customers are offered every hour of the day and night."
          action={{ label: 'Set hours', onPress: () => openScreen('OpeningHours', { intent: 'setHours' }) }}
        />
      )}
      {services.data && services.active.length === 0 ? (
        <Notice
          message="There is no service to book yet."
          action={{ label: 'Add one', isWrite: true, onPress: () => openScreen('ServiceForm') }}
        />
      ) : null}
      <ListCard title="How it works">
        <ListRow
          icon="phone-portrait"
          title="A customer picks a free time"
          caption={`Up to ${MAX_DAYS_AHEAD} days ahead, with at most ${MAX_OPEN_REQUESTS} requests waiting at once.`}
        />
        <ListRow
          icon="time"
          hue="orange"
          title="You confirm, move or decline"
          caption="The request holds its time on the calendar until you answer."
          onPress={() => openScreen('Requests')}
        />
        <ListRow
          icon="mail"
          hue="green"
          title="The customer is told"
          caption="By e-mail, also if you change the booking later."
        />
      </ListCard>
    </Screen>
  );
}
