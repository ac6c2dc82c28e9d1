import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import Screen from '../../../components/frame/Screen';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCalendarAppointmentsQuery } from '../../../services/queries/calendar';
import CompleteVisitButton from './CompleteVisitButton';
import VisitNoteCard from './VisitNoteCard';

/** A note that cannot be edited. While its visit is the member's and still checked in, they can complete it here. */
export default function VisitNoteViewer({ note, customerName, onChanged }) {
  const { member } = useSalon();
  const navigation = useNavigation();
  const { data: ownVisits } = useLiveQuery(
    note.appointmentId && buildCalendarAppointmentsQuery({ days: [note.day], staffId: member.id }),
  );
  const openVisit = ownVisits?.find(({ id, status }) => id === note.appointmentId && status === 'checked_in');

  return (
    <Screen
      title="Visit note"
      subtitle={customerName}
      isNarrow
      footer={openVisit && <CompleteVisitButton appointment={openVisit} />}
    >
      <VisitNoteCard note={note} onChanged={onChanged} />
      <Button
        label="Open chart"
        icon="medkit"
        variant="secondary"
        onPress={() => navigation.popTo('Chart', { customerId: note.customerId })}
      />
    </Screen>
  );
}
