import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import QueryView from '../../../components/QueryView';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useOpenRequests from '../../../hooks/useOpenRequests';
import useSalon from '../../../hooks/useSalon';
import { combineQueries } from '../../../utils/combineQueries';
import RequestCard from './RequestCard';

export default function RequestsScreen() {
  const { business, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const requestsQuery = useOpenRequests();
  const directory = useCustomerDirectory();
  const requestCount = requestsQuery.data?.length;

  const emptyState = business.onlineBooking
    ? { title: 'No requests waiting', message: 'Bookings from the customer app appear here the moment they are made.' }
    : {
        title: 'Online booking is off',
        message: 'Once the owner turns it on, customers can ask for appointments from their own app.',
        action: hasPermission('manageBusiness') && {
          label: 'Set up online booking',
          onPress: () => openScreen('OnlineBooking'),
        },
      };

  function renderRequests({ requests }) {
    if (requests.length === 0) return <EmptyState icon="time" hue="orange" {...emptyState} />;
    return (
      <Grid>
        {requests.map((request) => (
          <RequestCard key={request.id} request={request} />
        ))}
      </Grid>
    );
  }

  return (
    <Screen
      title="Requests"
      subtitle={requestCount ? `${requestCount} waiting for an answer` : 'From the customer app'}
    >
      <QueryView query={combineQueries({ requests: requestsQuery, directory })}>{renderRequests}</QueryView>
    </Screen>
  );
}
