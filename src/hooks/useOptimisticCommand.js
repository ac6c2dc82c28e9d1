import { useCallback, useRef, useState } from 'react';
import useCommand from './useCommand';

/**
 * A command whose effect shows before the server answers. `run(input, { record, fields })` makes
 * `applyPendingChange(record)` include `fields` until the live record changes or the command is refused.
 */
export default function useOptimisticCommand(name, options) {
  const command = useCommand(name, options);
  const [pendingChanges, setPendingChanges] = useState([]);
  const lastRunRef = useRef(Promise.resolve());

  async function run(input, change) {
    setPendingChanges((changes) => [...changes.filter(({ record }) => record.id !== change.record.id), change]);
    // useCommand drops a run that starts during another, so runs are chained.
    lastRunRef.current = lastRunRef.current.then(() => command.run(input));
    const result = await lastRunRef.current;
    if (!result) setPendingChanges((changes) => changes.filter((other) => other !== change));
    return result;
  }

  // A live query replaces a record's object when it changes, which ends the match.
  const applyPendingChange = useCallback(
    (record) => {
      const change = pendingChanges.find((pendingChange) => pendingChange.record === record);
      return change ? { ...record, ...change.fields } : record;
    },
    [pendingChanges],
  );

  return { run, applyPendingChange, isBusy: command.isBusy };
}
