import { transferCashSchema } from '@bluebell/functions/domain/cashBook/schemas';
import Card from '../../../../components/Card';
import FormScreen from '../../../../components/form/FormScreen';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useCommandForm from '../../../../hooks/useCommandForm';
import useSalon from '../../../../hooks/useSalon';
import CurrentBalances from './CurrentBalances';
import EntryDayField from './EntryDayField';
import TransferFields from './TransferFields';

export default function CashTransferScreen({ fromAccount = 'drawer' }) {
  const { today } = useSalon();
  const { goBack } = useAppNavigation();
  const toAccount = fromAccount === 'bank' ? 'drawer' : 'bank';
  const form = useCommandForm({
    command: 'transferCash',
    schema: transferCashSchema,
    initialValues: { fromAccount, toAccount, amount: null, fee: null, note: '', day: today },
    successMessage: 'Transfer saved',
    onSaved: goBack,
  });

  return (
    <FormScreen
      title="Transfer money"
      subtitle="Between your own accounts"
      form={form}
      submit={{ label: 'Save transfer' }}
    >
      <CurrentBalances />
      <Card>
        <TransferFields dayField={<EntryDayField />} />
      </Card>
    </FormScreen>
  );
}
