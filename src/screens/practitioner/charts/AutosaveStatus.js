import AppText from '../../../components/AppText';
import Notice from '../../../components/Notice';
import { NOTE_FIELD_LABELS } from '../../../constants/clinicalLabels';
import useSalon from '../../../hooks/useSalon';
import { getRefusalMessage } from '../../../utils/refusalMessage';

function getStatusText({ hasUnsavedChanges, hasSaved, isPaused }) {
  if (hasUnsavedChanges) return isPaused ? 'Not saved yet. Keep this screen open.' : 'Saving draft…';
  return hasSaved ? 'Draft saved' : 'The draft saves itself as you type';
}

/** Names the invalid field, because the form shows its own errors only after an attempt to sign. */
function formatRefusal(refusal, business) {
  const fieldName = refusal.details?.issues?.[0].field.replace('content.', '');
  const message = getRefusalMessage(refusal, business);
  return NOTE_FIELD_LABELS[fieldName] ? `${NOTE_FIELD_LABELS[fieldName]}: ${message}` : message;
}

export default function AutosaveStatus({ autosave }) {
  const { business } = useSalon();
  if (autosave.refusal && autosave.hasUnsavedChanges) {
    return <Notice hue="red" message={`Draft not saved. ${formatRefusal(autosave.refusal, business)}`} />;
  }
  return (
    <AppText variant="caption" color="secondary" align="center">
      {getStatusText(autosave)}
    </AppText>
  );
}
