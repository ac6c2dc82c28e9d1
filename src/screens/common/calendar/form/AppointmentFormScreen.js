import QueryScreen from '../../../../components/frame/QueryScreen';
import { useServices } from '../../../../hooks/useCatalog';
import useLiveQuery from '../../../../hooks/useLiveQuery';
import { buildAppointmentQuery } from '../../../../services/queries/calendar';
import AppointmentForm from './AppointmentForm';

/** Edits the appointment `id`. Without one, the other params prefill a new appointment. */
export default function AppointmentFormScreen({ id, ...params }) {
  const appointmentQuery = useLiveQuery(id && buildAppointmentQuery(id));
  const services = useServices();
  return (
    <QueryScreen title="Appointment" isNarrow query={id && services.data ? appointmentQuery : services}>
      {() => <AppointmentForm appointment={appointmentQuery.data} params={params} />}
    </QueryScreen>
  );
}
