import { isMoneyMethod } from '@bluebell/functions/domain/posting/accounts';
import AmountFieldRow from '../../../components/form/AmountFieldRow';
import AmountInput from '../../../components/form/AmountInput';
import Labeled from '../../../components/form/Labeled';
import PickerInput from '../../../components/form/PickerInput';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';

export default function SplitPaymentRow({ row, number, sourceOptions, onChange, onRemove }) {
  const error = Number.isNaN(row.amount) ? 'Enter a valid amount' : undefined;
  // A card's name and balance do not fit in the picker.
  const cardLabel = !isMoneyMethod(row.source) && sourceOptions.find(({ value }) => value === row.source).label;
  return (
    <Labeled hint={cardLabel} error={error}>
      <Row gap={6}>
        <Stack fill>
          <AmountFieldRow>
            <PickerInput
              label={`Method of payment ${number}`}
              options={sourceOptions}
              value={row.source}
              onChange={(source) => onChange({ ...row, source })}
            />
            <AmountInput
              label={`Amount of payment ${number}`}
              value={row.amount}
              onChange={(amount) => onChange({ ...row, amount })}
              error={error}
            />
          </AmountFieldRow>
        </Stack>
        <IconButton icon="close" label={`Remove payment ${number}`} variant="plain" onPress={onRemove} />
      </Row>
    </Labeled>
  );
}
