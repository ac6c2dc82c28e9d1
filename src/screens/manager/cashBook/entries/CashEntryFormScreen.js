import { addCashEntrySchema } from '@bluebell/functions/domain/cashBook/schemas';
import Card from '../../../../components/Card';
import FormScreen from '../../../../components/form/FormScreen';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useCommandForm from '../../../../hooks/useCommandForm';
import useSalon from '../../../../hooks/useSalon';
import EntryDayField from './EntryDayField';
import EntryFields, { BLANK_ENTRY } from './EntryFields';

export default function CashEntryFormScreen({ account = 'drawer' }) {
  const { today } = useSalon();
  const { goBack } = useAppNavigation();
  const form = useCommandForm({
    command: 'addCashEntry',
    schema: addCashEntrySchema,
    initialValues: { ...BLANK_ENTRY, account, day: today },
    successMessage: 'Entry saved',
    onSaved: goBack,
  });

  return (
    <FormScreen
      title="New entry"
      subtitle="Money in or out that is not a sale"
      form={form}
      submit={{ label: 'Save entry' }}
    >
      <Card>
        <EntryFields dayField={<EntryDayField />} autoFocus />
      </Card>
    </FormScreen>
  );
}
