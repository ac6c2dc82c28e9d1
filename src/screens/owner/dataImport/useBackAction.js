import { useNavigation, usePreventRemove } from '@react-navigation/native';

// The header's button and Android's back button dispatch GO_BACK; the swipe on iOS dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Makes going back call `onBack` instead of leaving the screen. */
export default function useBackAction(onBack) {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
