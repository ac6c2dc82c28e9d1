import QueryScreen from '../../../components/frame/QueryScreen';
import { useServices } from '../../../hooks/useCatalog';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildAppointmentQuery } from '../../../services/queries/calendar';
import { combineQueries } from '../../../utils/combineQueries';
import ConsentForm from './ConsentForm';

export default function ConsentScreen({ appointmentId, serviceId }) {
  const services = useServices();
  const directory = useCustomerDirectory();
  const appointmentQuery = useLiveQuery(appointmentId && buildAppointmentQuery(appointmentId));
  const query = combineQueries({ services, directory, appointmentQuery });

  const appointment = appointmentQuery.data;
  const service = services.byId[serviceId];
  const isMissing = query.data && !(appointment && service);

  return (
    <QueryScreen title="Consent" isNarrow query={isMissing ? { data: null } : query}>
      {() => (
        <ConsentForm
          appointment={appointment}
          service={service}
          customerName={directory.getName(appointment.customerId)}
        />
      )}
    </QueryScreen>
  );
}
