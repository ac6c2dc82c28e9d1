import { saveOpeningBalancesSchema } from '@bluebell/functions/domain/cashBook/schemas';
import { ACCOUNTS } from '@bluebell/functions/domain/posting/accounts';
import { fromKeys } from 'remeda';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import AmountInput from '../../../../components/form/AmountInput';
import Field from '../../../../components/form/Field';
import FormScreen from '../../../../components/form/FormScreen';
import Grid from '../../../../components/Grid';
import { ACCOUNT_LABELS } from '../../../../constants/moneyLabels';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useCommandForm from '../../../../hooks/useCommandForm';
import useSalon from '../../../../hooks/useSalon';
import EntryDayField from '../entries/EntryDayField';

export default function OpeningBalancesForm({ recorded }) {
  const { today } = useSalon();
  const { goBack } = useAppNavigation();
  const form = useCommandForm({
    command: 'saveOpeningBalances',
    schema: saveOpeningBalancesSchema,
    initialValues: { ...fromKeys(ACCOUNTS, (account) => recorded?.[account] ?? null), day: today },
    toInput: (values) => ({ ...fromKeys(ACCOUNTS, (account) => values[account] ?? 0), day: values.day }),
    successMessage: 'Opening balances saved',
    onSaved: goBack,
  });

  return (
    <FormScreen
      title="Opening balances"
      subtitle="What each account started with"
      form={form}
      submit={{ label: 'Save balances' }}
    >
      <Card>
        <AppText color="secondary">
          Enter what you held before your first sale in Bluebell. It does not count as income. If you change an amount
          later, only the difference is recorded.
        </AppText>
        <Grid>
          {ACCOUNTS.map((account) => (
            <Field key={account} name={account} label={ACCOUNT_LABELS[account]} as={AmountInput} />
          ))}
          <EntryDayField />
        </Grid>
      </Card>
    </FormScreen>
  );
}
