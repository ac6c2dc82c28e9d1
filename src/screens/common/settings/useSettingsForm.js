import { saveBusinessSchema } from '@bluebell/functions/domain/business/schemas';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCommandForm from '../../../hooks/useCommandForm';

/** The props of a settings form's main button. Settings keep working while the business is read-only. */
export const SAVE_SETTINGS_BUTTON = { label: 'Save changes', isAllowedWhenReadOnly: true };

export default function useSettingsForm(formOptions) {
  const { goBack } = useAppNavigation();
  return useCommandForm({
    command: 'saveBusiness',
    schema: saveBusinessSchema,
    successMessage: 'Settings saved',
    onSaved: goBack,
    ...formOptions,
  });
}
