import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { askConfirmation } from '../store/feedback';

/** Resolves to true when `form` has no unsaved changes, or the user agrees to lose them. */
export async function confirmDiscard(form) {
  if (!form.dirty || form.isSaved?.()) return true;
  return askConfirmation({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Asks before the screen is left while `form` has unsaved changes. */
export default function useDiscardGuard(form) {
  const navigation = useNavigation();
  usePreventRemove(form.dirty, async ({ data }) => {
    if (await confirmDiscard(form)) navigation.dispatch(data.action);
  });
}
