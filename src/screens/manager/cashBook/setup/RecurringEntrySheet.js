import { saveRecurringEntrySchema } from '@bluebell/functions/domain/cashBook/schemas';
import { pick } from 'remeda';
import Button from '../../../../components/Button';
import DateInput from '../../../../components/form/DateInput';
import Field from '../../../../components/form/Field';
import FormSheet from '../../../../components/form/FormSheet';
import useCommand from '../../../../hooks/useCommand';
import useCommandForm from '../../../../hooks/useCommandForm';
import { askConfirmation } from '../../../../store/feedback';
import EntryFields, { pickEntryValues } from '../entries/EntryFields';

export default function RecurringEntrySheet({ entry, onClose }) {
  const deleteEntry = useCommand('deleteRecurringEntry', { successMessage: 'Monthly entry deleted' });
  const form = useCommandForm({
    command: 'saveRecurringEntry',
    schema: saveRecurringEntrySchema,
    initialValues: { ...pickEntryValues(entry), ...pick(entry, ['id', 'dueDay']) },
    successMessage: 'Monthly entry saved',
    onSaved: onClose,
  });

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: `Stop offering ${entry.category}?`,
      message: 'The months already posted stay in the cash book.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await deleteEntry.run({ id: entry.id }))) onClose();
  }

  const dayField = <Field name="dueDay" label="Next due" hint="Then on the same day of every month." as={DateInput} />;
  return (
    <FormSheet
      title={entry.id ? 'Edit monthly entry' : 'New monthly entry'}
      form={form}
      submit={{ label: 'Save monthly entry' }}
      onClose={onClose}
    >
      <EntryFields dayField={dayField} wideColumns={1} />
      {entry.id ? (
        <Button
          label="Delete monthly entry"
          icon="trash"
          variant="danger"
          isWrite
          isBusy={deleteEntry.isBusy}
          onPress={confirmDeletion}
        />
      ) : null}
    </FormSheet>
  );
}
