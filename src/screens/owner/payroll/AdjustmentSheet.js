import { addPayAdjustmentSchema } from '@bluebell/functions/domain/payroll/schemas';
import { formatMonth } from '@bluebell/functions/domain/time/timeText';
import ChipGroup from '../../../components/ChipGroup';
import AmountInput from '../../../components/form/AmountInput';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import useCommandForm from '../../../hooks/useCommandForm';
import { toOptions } from '../../../utils/options';
import { PAY_LINE_LABELS } from '../../../utils/payText';
import { PAYOUT_ACCOUNT_OPTIONS } from './payoutAccounts';

const KIND_OPTIONS = toOptions(PAY_LINE_LABELS, ['bonus', 'deduction', 'advance']);

export default function AdjustmentSheet({ payslip: { staffId, month }, presetValues, onSaved, onClose }) {
  const form = useCommandForm({
    command: 'addPayAdjustment',
    schema: addPayAdjustmentSchema,
    initialValues: { staffId, month, kind: 'bonus', amount: null, reason: '', account: 'drawer', ...presetValues },
    successMessage: 'Added to the payslip',
    onSaved,
  });
  const { kind } = form.values;

  return (
    <FormSheet
      title="Add to the payslip"
      subtitle={formatMonth(month)}
      form={form}
      submit={{ label: `Save ${kind}` }}
      onClose={onClose}
    >
      <Field name="kind" label="Kind" as={ChipGroup} options={KIND_OPTIONS} />
      <Field name="amount" label="Amount" as={AmountInput} />
      <Field name="reason" label="Reason" hint="They will see this on their payslip." />
      {kind === 'advance' && (
        <Field
          name="account"
          label="Pay from"
          hint="It goes in the cash book today, and comes off what is payable."
          as={ChipGroup}
          options={PAYOUT_ACCOUNT_OPTIONS}
        />
      )}
    </FormSheet>
  );
}
