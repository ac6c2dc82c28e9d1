import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import QueryScreen from '../../../components/frame/QueryScreen';
import Screen from '../../../components/frame/Screen';
import Skeleton from '../../../components/Skeleton';
import useCommandQuery from '../../../hooks/useCommandQuery';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useSalon from '../../../hooks/useSalon';
import VisitNoteCard from './VisitNoteCard';
import VisitNoteEditor from './VisitNoteEditor';

/** Takes either `appointmentId`, for the member's note on that visit, or the note's `id`. */
export default function VisitNoteScreen({ customerId, appointmentId, id }) {
  const { member } = useSalon();
  const navigation = useNavigation();
  const customerName = useCustomerDirectory().getName(customerId);
  const noteAddress = { customerId, appointmentId, id };
  const noteQuery = useCommandQuery('getVisitNote', noteAddress);

  function renderNote({ note, previousNote, chart }) {
    if (note.status === 'draft' && note.authorStaffId === member.id) {
      return (
        <VisitNoteEditor
          note={note}
          noteAddress={noteAddress}
          previousNote={previousNote}
          chart={chart}
          customerName={customerName}
          onChanged={noteQuery.retry}
        />
      );
    }
    return (
      <Screen title="Visit note" subtitle={customerName} isNarrow>
        <VisitNoteCard note={note} onChanged={noteQuery.retry} />
        <Button
          label="Open chart"
          icon="medkit"
          variant="secondary"
          onPress={() => navigation.popTo('Chart', { customerId })}
        />
      </Screen>
    );
  }

  return (
    <QueryScreen
      title="Visit note"
      subtitle={customerName}
      isNarrow
      query={noteQuery}
      skeleton={<Skeleton blockHeights={[260, 320]} rowCount={0} />}
    >
      {renderNote}
    </QueryScreen>
  );
}
