import { useState } from 'react';
import useAsyncResult from '../../../hooks/useAsyncResult';
import { readImportFile } from '../../../services/dataImport';

/**
 * Returns a `query` for the server's reading of `file` under the user's `choices`, which are `{ columns, answers }`.
 * After `changeChoices`, the query keeps the previous reading while it loads, so the screen keeps its scroll position.
 */
export default function useFileReading({ kind, file }) {
  const [choices, setChoices] = useState({ columns: null, answers: {} });
  const [previousReading, setPreviousReading] = useState(undefined);
  const query = useAsyncResult(JSON.stringify(choices), () => readImportFile({ kind, ...file, ...choices }));
  const reading = query.isLoading ? previousReading : query.data;

  function changeChoices(changes) {
    setPreviousReading(reading);
    setChoices({ ...choices, ...changes });
  }

  return { query: { ...query, data: reading }, choices, changeChoices };
}
