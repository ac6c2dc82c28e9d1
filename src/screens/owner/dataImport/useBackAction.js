import { useNavigation, usePreventRemove } from '@react-navigation/native';

// The header's button and Android's back button dispatch GO_BACK; the swipe on iOS dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Makes going back call `onBack` instead of leaving the screen. `confirmLeave` may resolve to false to stay. */
export default function useBackAction({ onBack, confirmLeave }) {
  const navigation = useNavigation();
  usePreventRemove(true, async ({ data: { action } }) => {
    if (!(await confirmLeave())) return;
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
