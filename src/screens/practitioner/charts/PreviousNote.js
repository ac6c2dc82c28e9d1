import { getReusableContent } from '@bluebell/functions/domain/clinical/visitNote';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import useFormField from '../../../hooks/useFormField';
import VisitNoteCard from './VisitNoteCard';

/** The last signed `note`, to read while writing, and a button that fills the form's blank fields from it. */
export default function PreviousNote({ note }) {
  const { value: content, onChange: setContent } = useFormField('content');
  const reusableContent = getReusableContent(note, content);

  return (
    <>
      <VisitNoteCard title="Previous note" note={note} isInitiallyExpanded={false} isReadOnly />
      {note.amendments.length > 0 && (
        <AppText variant="caption" color="secondary" align="center">
          It was amended, so it cannot be copied into this note.
        </AppText>
      )}
      {Object.keys(reusableContent).length > 0 && (
        <Button
          label={`Start from the note of ${formatDay(note.day, 'd MMM yyyy')}`}
          icon="copy"
          variant="secondary"
          isCompact
          onPress={() => setContent({ ...content, ...reusableContent })}
        />
      )}
    </>
  );
}
