import { sumDebt } from '@bluebell/functions/domain/debts/openInvoices';
import { collectDebtSchema } from '@bluebell/functions/domain/debts/schemas';
import { formatCount } from '@bluebell/functions/domain/text';
import { useEffect, useEffectEvent } from 'react';
import Card from '../../../components/Card';
import AmountInput from '../../../components/form/AmountInput';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import PickerInput from '../../../components/form/PickerInput';
import Grid from '../../../components/Grid';
import IconButton from '../../../components/IconButton';
import MoneyCard from '../../../components/MoneyCard';
import { MONEY_METHOD_OPTIONS } from '../../../constants/moneyLabels';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCommandForm from '../../../hooks/useCommandForm';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useSalon from '../../../hooks/useSalon';
import AllocationPreview from './AllocationPreview';

export default function CollectDebtForm({ customerId, openInvoices }) {
  const { formatMoney } = useSalon();
  const { openScreen, replaceScreen } = useAppNavigation();
  const { getName } = useCustomerDirectory();
  const debt = sumDebt(openInvoices);
  const form = useCommandForm({
    command: 'collectDebt',
    schema: collectDebtSchema,
    initialValues: { customerId, amount: debt, method: 'cash' },
    successMessage: 'Payment recorded',
    onSaved: ({ id }) => replaceScreen('DebtCollection', { id }),
  });
  const { amount } = form.values;

  // The first render may use a cached debt, so the default amount follows the live one until the form is used.
  const updateDefaultAmount = useEffectEvent((liveDebt) => {
    if (!form.dirty && form.submitCount === 0) form.resetForm({ values: { ...form.values, amount: liveDebt } });
  });
  useEffect(() => updateDefaultAmount(debt), [debt]);

  return (
    <FormScreen
      title="Collect debt"
      subtitle={getName(customerId)}
      actions={
        <IconButton
          icon="document-text"
          label="Statement"
          onPress={() => openScreen('DebtStatement', { customerId })}
        />
      }
      form={form}
      submit={{ label: amount > 0 ? `Collect ${formatMoney(amount)}` : 'Collect' }}
    >
      <MoneyCard label="Owes" value={formatMoney(debt)} caption={formatCount(openInvoices.length, 'unpaid invoice')} />
      <Card>
        <Grid>
          <Field name="amount" label="Amount" hint="All of it, or an instalment." as={AmountInput} />
          <Field name="method" label="Paid by" as={PickerInput} options={MONEY_METHOD_OPTIONS} />
        </Grid>
      </Card>
      <AllocationPreview openInvoices={openInvoices} amount={amount} />
    </FormScreen>
  );
}
