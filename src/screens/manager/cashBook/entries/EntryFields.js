import { pick } from 'remeda';
import ChipGroup from '../../../../components/ChipGroup';
import AmountInput from '../../../../components/form/AmountInput';
import Field from '../../../../components/form/Field';
import Grid from '../../../../components/Grid';
import useFormField from '../../../../hooks/useFormField';
import { toOptions } from '../../../../utils/options';
import { ACCOUNT_OPTIONS, ENTRY_TYPE_DISPLAY } from '../entryDisplay';
import CategoryField from './CategoryField';

export const BLANK_ENTRY = {
  type: 'expense',
  amount: null,
  category: null,
  account: 'drawer',
  counterparty: '',
  note: '',
};

const TYPE_OPTIONS = toOptions(ENTRY_TYPE_DISPLAY);

export function pickEntryValues(entry) {
  return pick(entry, Object.keys(BLANK_ENTRY));
}

/** The fields of a manual entry, under `prefix` in the form's values. `dayField` is rendered in the same grid. */
export default function EntryFields({ prefix = '', dayField, chipColumns, autoFocus = false }) {
  const { value: type } = useFormField(`${prefix}type`);
  return (
    <>
      <Grid wideColumns={chipColumns}>
        <Field name={`${prefix}type`} label="Type" as={ChipGroup} options={TYPE_OPTIONS} />
        <Field name={`${prefix}account`} label="Account" as={ChipGroup} options={ACCOUNT_OPTIONS} />
      </Grid>
      <Grid>
        <Field name={`${prefix}amount`} label="Amount" as={AmountInput} autoFocus={autoFocus} />
        <CategoryField name={`${prefix}category`} type={type} />
        <Field
          name={`${prefix}counterparty`}
          label={ENTRY_TYPE_DISPLAY[type].partyLabel}
          placeholder="Optional"
          autoCapitalize="words"
        />
        {dayField}
      </Grid>
      <Field name={`${prefix}note`} label="Note" placeholder="Optional" />
    </>
  );
}
