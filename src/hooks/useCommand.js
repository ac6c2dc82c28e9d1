import { useRef, useState } from 'react';
import { createCommandKey, sendCommand } from '../services/callables';
import { askConfirmation, showAlert, showToast } from '../store/feedback';
import { getRefusalMessage } from '../utils/refusalMessage';
import useSalon from './useSalon';

/**
 * Returns `{ run, isBusy }` for a server command. `run(input)` resolves to the result, or to null when the command
 * was refused, a warning was declined, or a run is already in progress.
 * A refusal opens an alert unless `run(input, { onRefusal })` handles it. `run(input, { key })` supplies a stored key.
 */
export default function useCommand(name, { successMessage, overrideLabel = 'Continue anyway' } = {}) {
  const { business } = useSalon();
  const [isBusy, setIsBusy] = useState(false);
  const isRunningRef = useRef(false);
  // Set only while an outcome is unknown, so that the next attempt cannot apply the command twice.
  const unresolvedRef = useRef(null);

  async function send(input, key) {
    unresolvedRef.current = null;
    try {
      return await sendCommand(name, input, { key });
    } catch (refusal) {
      if (refusal.reason === 'no_response') unresolvedRef.current = { key, override: input.override };
      if (!refusal.details?.canOverride || input.override) throw refusal;

      const message = getRefusalMessage(refusal, business);
      const isConfirmed = await askConfirmation({
        title: 'Check before you go on',
        message,
        confirmLabel: overrideLabel,
      });
      return isConfirmed ? send({ ...input, override: true }, key) : null;
    }
  }

  function alertRefusal(refusal) {
    showAlert({ title: 'That did not go through', message: getRefusalMessage(refusal, business) });
  }

  async function run(input, { key, onRefusal = alertRefusal } = {}) {
    if (isRunningRef.current) return null;
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      const unresolved = unresolvedRef.current;
      const result = await send(
        { override: unresolved?.override, ...input },
        key ?? unresolved?.key ?? createCommandKey(),
      );
      if (result && successMessage) showToast(successMessage);
      return result;
    } catch (refusal) {
      onRefusal(refusal);
      return null;
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy };
}
