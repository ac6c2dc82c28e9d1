import { getReusableContent } from '@bluebell/functions/domain/clinical/visitNote';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import Button from '../../../components/Button';
import useFormField from '../../../hooks/useFormField';

/** Fills the blank fields from `previousNote`. It is hidden when there is nothing left to fill. */
export default function PreviousNoteButton({ previousNote }) {
  const { value: content, onChange: setContent } = useFormField('content');
  const reusableContent = getReusableContent(previousNote.content, content);
  if (Object.keys(reusableContent).length === 0) return null;

  return (
    <Button
      label={`Start from the note of ${formatDay(previousNote.day, 'd MMM yyyy')}`}
      icon="copy"
      variant="secondary"
      isCompact
      onPress={() => setContent({ ...content, ...reusableContent })}
    />
  );
}
