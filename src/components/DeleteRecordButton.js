import useCommand from '../hooks/useCommand';
import { askConfirmation } from '../store/feedback';
import Button from './Button';

/** Asks for confirmation, runs `command` on the record `id`, and passes its result to `onDeleted`. */
export default function DeleteRecordButton({
  command,
  id,
  label,
  title = `${label}?`,
  message,
  confirmLabel = 'Remove',
  successMessage = 'Removed',
  onDeleted,
}) {
  const { run, isBusy } = useCommand(command, { successMessage });

  async function handlePress() {
    const isConfirmed = await askConfirmation({ title, message, confirmLabel, isDestructive: true });
    const result = isConfirmed && (await run({ id }));
    if (result) onDeleted(result);
  }

  return <Button label={label} icon="trash" variant="danger" isCompact isWrite isBusy={isBusy} onPress={handlePress} />;
}
