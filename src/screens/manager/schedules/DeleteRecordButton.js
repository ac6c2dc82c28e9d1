import Button from '../../../components/Button';
import useCommand from '../../../hooks/useCommand';
import { askConfirmation } from '../../../store/feedback';

/** Asks, then runs `command` on the record `id`. */
export default function DeleteRecordButton({ command, id, label, message, onDeleted }) {
  const { run, isBusy } = useCommand(command, { successMessage: 'Removed' });

  async function handlePress() {
    const isConfirmed = await askConfirmation({
      title: `${label}?`,
      message,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed && (await run({ id }))) onDeleted();
  }

  return <Button label={label} icon="trash" variant="danger" isCompact isWrite isBusy={isBusy} onPress={handlePress} />;
}
