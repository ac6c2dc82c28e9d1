import { useState } from 'react';
import { importRows } from '../../../services/dataImport';

/** Returns `start(reading)` and, once started, `{ reading, fraction }` with `importedCount` or `error` at the end. */
export default function useImportRun({ kind, fileName }) {
  const [state, setState] = useState({});

  async function start(reading) {
    const onProgress = (fraction) => setState({ reading, fraction });
    onProgress(0);
    try {
      const importedCount = await importRows({ kind, fileName, rows: reading.rows, onProgress });
      setState({ reading, fraction: 1, importedCount });
    } catch (error) {
      setState((current) => ({ ...current, error }));
    }
  }

  return { ...state, start };
}
