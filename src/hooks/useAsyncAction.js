import { useState } from 'react';
import { showToast } from '../store/feedback';
import { getRefusalMessage } from '../utils/refusalMessage';
import useSalon from './useSalon';

/** Returns `{ run, isBusy }` for work that is not a command, such as printing. A failure shows as a toast. */
export default function useAsyncAction(action) {
  const { business } = useSalon();
  const [isBusy, setIsBusy] = useState(false);

  async function run(...args) {
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      if (!error.reason) console.error(error);
      showToast(getRefusalMessage(error, business), { isError: true });
    } finally {
      setIsBusy(false);
    }
  }

  return { run, isBusy };
}
