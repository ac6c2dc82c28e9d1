import { saveVisitNoteSchema } from '@bluebell/functions/domain/clinical/schemas';
import { assertSignable } from '@bluebell/functions/domain/clinical/visitNote';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { FormikProvider } from 'formik';
import Button from '../../../components/Button';
import SubmitButton from '../../../components/form/SubmitButton';
import Screen from '../../../components/frame/Screen';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCommand from '../../../hooks/useCommand';
import useCommandForm from '../../../hooks/useCommandForm';
import { askConfirmation } from '../../../store/feedback';
import { formatNoteTitle } from '../../../utils/clinicalText';
import AutosaveStatus from './AutosaveStatus';
import MedicalHistoryCard from './MedicalHistoryCard';
import PreviousNote from './PreviousNote';
import useDraftAutosave from './useDraftAutosave';
import VisitNoteFields from './VisitNoteFields';

function confirmSigning(note) {
  assertSignable(note);
  return askConfirmation({
    title: 'Sign this note?',
    message: 'Signing locks it. Later changes go under it as dated amendments.',
    confirmLabel: 'Sign',
  });
}

export default function VisitNoteEditor({ note, noteAddress, previousNote, chart, customerName, onChanged }) {
  const { goBack } = useAppNavigation();
  const discardNote = useCommand('discardVisitNote', { successMessage: 'Draft discarded' });
  const form = useCommandForm({
    command: 'signVisitNote',
    schema: saveVisitNoteSchema,
    initialValues: { ...noteAddress, content: note.content },
    confirmSubmit: ({ content }) => confirmSigning({ day: note.day, content }),
    successMessage: 'Note signed',
    onSaved: onChanged,
  });
  const autosave = useDraftAutosave(form);

  async function handleDiscard() {
    const isConfirmed = await askConfirmation({
      title: 'Discard this draft?',
      message: 'Everything written in it is erased.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // A pending autosave would otherwise recreate the draft after its deletion.
    await autosave.saveDraft();
    if (await discardNote.run(noteAddress)) goBack();
  }

  const footer = (
    <>
      <AutosaveStatus autosave={autosave} />
      <SubmitButton label="Sign note" />
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen
        title="Visit note"
        subtitle={joinCaption(customerName, formatDay(note.day, 'd MMM yyyy'), formatNoteTitle(note.services))}
        isNarrow
        footer={footer}
      >
        <MedicalHistoryCard customerId={note.customerId} chart={chart} isEditable onChanged={onChanged} />
        {previousNote ? <PreviousNote note={previousNote} /> : null}
        <VisitNoteFields visitDay={note.day} />
        <Button
          label="Discard draft"
          icon="trash"
          variant="danger"
          isWrite
          isBusy={discardNote.isBusy}
          onPress={handleDiscard}
        />
      </Screen>
    </FormikProvider>
  );
}
