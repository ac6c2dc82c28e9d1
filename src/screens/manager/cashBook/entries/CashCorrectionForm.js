import { listBalanceChanges } from '@bluebell/functions/domain/cashBook/correction';
import { correctCashEntrySchema, correctCashTransferSchema } from '@bluebell/functions/domain/cashBook/schemas';
import { formatSignedMoney } from '@bluebell/functions/domain/money/amountText';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import AmountRow from '../../../../components/AmountRow';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import ChipGroup from '../../../../components/ChipGroup';
import Field from '../../../../components/form/Field';
import FormScreen from '../../../../components/form/FormScreen';
import { SPACE } from '../../../../constants/layout';
import { ACCOUNT_LABELS } from '../../../../constants/moneyLabels';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useCommandForm from '../../../../hooks/useCommandForm';
import useSalon from '../../../../hooks/useSalon';
import EntryFields, { pickEntryValues } from './EntryFields';
import TransferFields from './TransferFields';

const MODE_OPTIONS = [
  { value: true, label: 'Replace it' },
  { value: false, label: 'Only reverse it' },
];

const ENTRY_CORRECTION = {
  command: 'correctCashEntry',
  schema: correctCashEntrySchema,
  Fields: EntryFields,
  getValues: pickEntryValues,
};
const TRANSFER_CORRECTION = {
  command: 'correctCashTransfer',
  schema: correctCashTransferSchema,
  Fields: TransferFields,
  getValues: ({ transfer, note }) => ({ ...transfer, note }),
};

export default function CashCorrectionForm({ entry }) {
  const { business, formatMoney } = useSalon();
  const { goBack } = useAppNavigation();
  const { command, schema, Fields, getValues } = entry.transfer ? TRANSFER_CORRECTION : ENTRY_CORRECTION;
  const original = getValues(entry);
  const toInput = ({ reason, isReplaced, replacement }) => ({
    id: entry.id,
    reason,
    replacement: isReplaced ? replacement : null,
  });
  const form = useCommandForm({
    command,
    schema,
    initialValues: { reason: '', isReplaced: true, replacement: original },
    toInput,
    successMessage: 'Entry corrected',
    onSaved: goBack,
  });
  const changes = listBalanceChanges({ original, replacement: toInput(form.values).replacement });

  return (
    <FormScreen
      title="Correct entry"
      subtitle={joinCaption(formatMoney(original.amount), formatDay(entry.day), entry.category)}
      form={form}
      submit={{ label: 'Save correction' }}
    >
      <Card>
        <Field name="reason" label="Reason" placeholder="What was wrong?" />
        <Field name="isReplaced" label="What should happen" as={ChipGroup} options={MODE_OPTIONS} />
      </Card>
      {form.values.isReplaced && (
        <Card title="The right entry">
          <Fields prefix="replacement." />
        </Card>
      )}
      <Card title="What this will do" gap={SPACE.sm}>
        <AppText color="secondary">
          The wrong entry stays in the book, and the correction is dated today.
          {changes.length === 0 && ' No balance changes.'}
        </AppText>
        {changes.map(({ account, amount }) => (
          <AmountRow key={account} label={ACCOUNT_LABELS[account]} value={formatSignedMoney(amount, business)} />
        ))}
      </Card>
    </FormScreen>
  );
}
