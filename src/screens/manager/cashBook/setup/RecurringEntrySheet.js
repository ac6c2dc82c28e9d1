import { saveRecurringEntrySchema } from '@bluebell/functions/domain/cashBook/schemas';
import { pick } from 'remeda';
import DeleteRecordButton from '../../../../components/DeleteRecordButton';
import DateInput from '../../../../components/form/DateInput';
import Field from '../../../../components/form/Field';
import FormSheet from '../../../../components/form/FormSheet';
import useCommandForm from '../../../../hooks/useCommandForm';
import EntryFields, { pickEntryValues } from '../entries/EntryFields';

export default function RecurringEntrySheet({ entry, onClose }) {
  const form = useCommandForm({
    command: 'saveRecurringEntry',
    schema: saveRecurringEntrySchema,
    initialValues: { ...pickEntryValues(entry), ...pick(entry, ['id', 'dueDay']) },
    successMessage: 'Monthly entry saved',
    onSaved: onClose,
  });

  const dayField = <Field name="dueDay" label="Next due" hint="Then on the same day of every month." as={DateInput} />;

  return (
    <FormSheet
      title={entry.id ? 'Edit monthly entry' : 'New monthly entry'}
      form={form}
      submit={{ label: 'Save monthly entry' }}
      onClose={onClose}
    >
      <EntryFields dayField={dayField} chipColumns={1} />
      {entry.id ? (
        <DeleteRecordButton
          command="deleteRecurringEntry"
          id={entry.id}
          label="Remove monthly entry"
          title={`Stop offering ${entry.category}?`}
          message="The months already recorded stay in the cash book."
          onDeleted={onClose}
        />
      ) : null}
    </FormSheet>
  );
}
