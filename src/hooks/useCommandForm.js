import { useRef } from 'react';
import useCommand from './useCommand';
import useForm from './useForm';

function rethrow(refusal) {
  throw refusal;
}

/**
 * A form that submits to a server command. Takes the options of useForm and useCommand, and also
 * `confirmSubmit(input)`, which may resolve to false to stop, and `onSaved(result, input)`.
 */
export default function useCommandForm({
  command,
  successMessage,
  overrideLabel,
  confirmSubmit,
  onSaved,
  ...formOptions
}) {
  const { run } = useCommand(command, { successMessage, overrideLabel });
  const savedValuesRef = useRef(null);

  const form = useForm({
    ...formOptions,
    async onSubmit(input) {
      if (confirmSubmit && !(await confirmSubmit(input))) return;
      const result = await run(input, { onRefusal: rethrow });
      if (!result) return;
      savedValuesRef.current = form.values;
      await onSaved?.(result, input);
    },
  });

  return { ...form, isSaved: () => savedValuesRef.current === form.values };
}
