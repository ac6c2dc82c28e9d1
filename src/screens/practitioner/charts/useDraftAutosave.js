import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { isDeepEqual } from 'remeda';
import { confirmDiscard } from '../../../hooks/useDiscardGuard';
import useWriteBlockReason from '../../../hooks/useWriteBlockReason';
import { sendCommand } from '../../../services/callables';

const DEBOUNCE_MS = 1000;
const RETRY_DELAY_MS = 10_000;

/** Saves `form.values` as a draft after each pause in typing and before the screen is left. */
export default function useDraftAutosave(form) {
  const navigation = useNavigation();
  const isPaused = useWriteBlockReason() !== null;
  const [savedValues, setSavedValues] = useState(null);
  const [refusal, setRefusal] = useState(null);
  const lastSaveRef = useRef(Promise.resolve());

  const { values } = form;
  const hasUnsavedChanges = savedValues ? !isDeepEqual(values, savedValues) : form.dirty;

  async function sendDraft() {
    // Signing has already stored these values.
    if (form.isSaved()) return true;
    try {
      await sendCommand('saveVisitNote', values);
      setSavedValues(values);
      setRefusal(null);
      return true;
    } catch (error) {
      setRefusal(error);
      return false;
    }
  }

  /** Resolves to whether the save succeeded. Saves run in sequence, so older text never overwrites newer. */
  function saveDraft() {
    lastSaveRef.current = lastSaveRef.current.then(sendDraft);
    return lastSaveRef.current;
  }

  const handleTimeout = useEffectEvent(saveDraft);
  useEffect(() => {
    if (!hasUnsavedChanges || isPaused) return undefined;
    const timer = setTimeout(() => handleTimeout(), refusal ? RETRY_DELAY_MS : DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [hasUnsavedChanges, isPaused, refusal, values]);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isSaved = !isPaused && (await saveDraft());
    if (isSaved || (await confirmDiscard(form))) navigation.dispatch(data.action);
  });

  return { hasUnsavedChanges, hasSaved: savedValues !== null, isPaused, refusal, saveDraft };
}
