import { INITIAL_RESULTS, runBookCheck } from '@bluebell/functions/domain/audit/bookCheck';
import { useEffect, useRef, useState } from 'react';
import { sendCommand } from '../../../services/callables';

const PAGE_TIMEOUT_MS = 60_000;

function fetchPage(input) {
  return sendCommand('checkBooks', input, { timeoutMs: PAGE_TIMEOUT_MS });
}

/** `status` is `idle`, `running`, `failed` or `done`. Unmounting stops a run. */
export default function useBookCheck() {
  const [results, setResults] = useState(INITIAL_RESULTS);
  const [{ status, error }, setRunState] = useState({ status: 'idle' });
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runFrom(startResults) {
    controllerRef.current = new AbortController();
    setResults(startResults);
    setRunState({ status: 'running' });
    try {
      await runBookCheck({ fetchPage, startResults, onProgress: setResults, signal: controllerRef.current.signal });
      setRunState({ status: 'done' });
    } catch (pageError) {
      setRunState({ status: 'failed', error: pageError });
    }
  }

  return { results, status, error, startCheck: () => runFrom(INITIAL_RESULTS), resumeCheck: () => runFrom(results) };
}
