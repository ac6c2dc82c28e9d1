import ChipGroup from '../../../../components/ChipGroup';
import AmountInput from '../../../../components/form/AmountInput';
import Field from '../../../../components/form/Field';
import Grid from '../../../../components/Grid';
import useFormField from '../../../../hooks/useFormField';
import useSalon from '../../../../hooks/useSalon';
import { ACCOUNT_OPTIONS } from '../entryDisplay';

/** The fields of a transfer, under `prefix` in the form's values. `dayField` is rendered in the same grid. */
export default function TransferFields({ prefix = '', dayField }) {
  const { formatMoney } = useSalon();
  const fromField = useFormField(`${prefix}fromAccount`);
  const toField = useFormField(`${prefix}toAccount`);
  const { value: amount } = useFormField(`${prefix}amount`);
  const { value: fee } = useFormField(`${prefix}fee`);
  const feeHint =
    fee > 0 && fee < amount
      ? `${formatMoney(amount - fee)} arrives. The fee counts as an expense.`
      : 'What the bank or card company kept from the amount, if anything.';

  /** Choosing the account that `otherField` holds swaps the two. */
  function chooseAccount(account, field, otherField) {
    if (account === otherField.value) otherField.onChange(field.value);
    field.onChange(account);
  }

  return (
    <Grid>
      <Field
        name={`${prefix}fromAccount`}
        label="From"
        as={ChipGroup}
        options={ACCOUNT_OPTIONS}
        onChange={(account) => chooseAccount(account, fromField, toField)}
      />
      <Field
        name={`${prefix}toAccount`}
        label="To"
        as={ChipGroup}
        options={ACCOUNT_OPTIONS}
        onChange={(account) => chooseAccount(account, toField, fromField)}
      />
      <Field name={`${prefix}amount`} label="Amount" as={AmountInput} />
      <Field name={`${prefix}fee`} label="Fee" hint={feeHint} as={AmountInput} />
      {dayField}
      <Field name={`${prefix}note`} label="Note" placeholder="Optional" />
    </Grid>
  );
}
