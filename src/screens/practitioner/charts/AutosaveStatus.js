import AppText from '../../../components/AppText';
import Notice from '../../../components/Notice';
import useSalon from '../../../hooks/useSalon';
import { getRefusalMessage } from '../../../utils/refusalMessage';

function getStatusText({ hasUnsavedChanges, hasSaved, isPaused }) {
  if (hasUnsavedChanges) return isPaused ? 'Not saved yet. Keep this screen open.' : 'Saving draft…';
  return hasSaved ? 'Draft saved' : 'The draft saves itself as you type';
}

export default function AutosaveStatus({ autosave }) {
  const { business } = useSalon();
  if (autosave.refusal && autosave.hasUnsavedChanges) {
    return <Notice hue="red" message={`Draft not saved. ${getRefusalMessage(autosave.refusal, business)}`} />;
  }
  return (
    <AppText variant="caption" color="secondary" align="center">
      {getStatusText(autosave)}
    </AppText>
  );
}
