import QueryScreen from '../../../../components/frame/QueryScreen';
import Skeleton from '../../../../components/Skeleton';
import useAppointment from '../../../../hooks/useAppointment';
import AppointmentDetail from './AppointmentDetail';

export default function AppointmentScreen({ id }) {
  const appointmentQuery = useAppointment(id);
  return (
    <QueryScreen
      title="Appointment"
      isNarrow
      query={appointmentQuery}
      skeleton={<Skeleton blockHeights={[180]} rowCount={2} />}
    >
      {(appointment) => <AppointmentDetail storedAppointment={appointment} />}
    </QueryScreen>
  );
}
