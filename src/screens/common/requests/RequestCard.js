import { formatInterval } from '@bluebell/functions/domain/availability/conflictText';
import { formatPhone } from '@bluebell/functions/domain/phone';
import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Fact from '../../../components/Fact';
import Grid from '../../../components/Grid';
import ListRow from '../../../components/ListRow';
import Stack from '../../../components/Stack';
import { SPACE } from '../../../constants/layout';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useStaff } from '../../../hooks/useCatalog';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCustomerQuery } from '../../../services/queries/customers';
import { formatServiceNames } from '../calendar/appointmentText';
import RequestActions from './RequestActions';

function describeCustomer({ phone, visitCount, noShowCount }, business) {
  return joinCaption(
    formatPhone(phone, business.country),
    visitCount > 0 ? formatCount(visitCount, 'visit') : 'First visit',
    noShowCount > 0 && formatCount(noShowCount, 'no-show'),
  );
}

export default function RequestCard({ request }) {
  const { business, today } = useSalon();
  const { openScreen } = useAppNavigation();
  const staff = useStaff();
  const customerName = useCustomerDirectory().getName(request.customerId);
  const { data: customer } = useLiveQuery(buildCustomerQuery(request.customerId));

  const dayText = request.day === today ? 'Today' : formatDay(request.day, 'EEE d MMM');

  return (
    <Card role="group" aria-label={`Request from ${customerName}`} style={styles.card}>
      <Stack gap={0}>
        <ListRow
          avatarName={customerName}
          title={customerName}
          caption={customer && describeCustomer(customer, business)}
          onPress={() => openScreen('Appointment', { id: request.id })}
        />
        <Divider />
      </Stack>
      <Grid columns={2}>
        <Fact label="Day" value={dayText} />
        <Fact label="Time" value={formatInterval(request, business.timezone)} />
        <Fact label="For" value={formatServiceNames(request.items)} />
        <Fact label="With" value={staff.byId[request.staffId]?.name} />
      </Grid>
      {request.note ? <AppText color="secondary">“{request.note}”</AppText> : null}
      <RequestActions request={request} customerName={customerName} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACE.xs } });
