import QueryScreen from '../../../components/frame/QueryScreen';
import Skeleton from '../../../components/Skeleton';
import useCommandQuery from '../../../hooks/useCommandQuery';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useSalon from '../../../hooks/useSalon';
import VisitNoteEditor from './VisitNoteEditor';
import VisitNoteViewer from './VisitNoteViewer';

/** Takes either `appointmentId`, for the member's note on that visit, or the note's `id`. */
export default function VisitNoteScreen({ customerId, appointmentId, id }) {
  const { member } = useSalon();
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
    return <VisitNoteViewer note={note} customerName={customerName} onChanged={noteQuery.retry} />;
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
