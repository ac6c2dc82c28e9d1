import { formatCardValidity } from '@bluebell/functions/domain/cards/cardText';
import { extendCardSchema } from '@bluebell/functions/domain/cards/schemas';
import { addDays } from '@bluebell/functions/domain/time/days';
import ChipGroup from '../../../components/ChipGroup';
import DateInput from '../../../components/form/DateInput';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import useCommandForm from '../../../hooks/useCommandForm';
import useSalon from '../../../hooks/useSalon';

const EXTENSION_DAY_COUNTS = [30, 90, 180];

export default function ExtendCardSheet({ card, onClose }) {
  const { today } = useSalon();
  const baseDay = card.expiresAt > today ? card.expiresAt : today;
  const presets = EXTENSION_DAY_COUNTS.map((dayCount) => ({
    value: addDays(baseDay, dayCount),
    label: `+${dayCount} days`,
  }));
  const form = useCommandForm({
    command: 'extendCard',
    schema: extendCardSchema,
    initialValues: { id: card.id, expiresAt: presets[0].value, reason: '' },
    successMessage: 'Card extended',
    onSaved: onClose,
  });

  return (
    <FormSheet
      title="Extend the card"
      subtitle={formatCardValidity(card)}
      form={form}
      submit={{ label: 'Extend card' }}
      onClose={onClose}
    >
      <ChipGroup
        label="Extend by"
        options={presets}
        value={form.values.expiresAt}
        onChange={(day) => form.setFieldValue('expiresAt', day)}
      />
      <Field name="expiresAt" label="New last day" as={DateInput} minDay={today} />
      <Field name="reason" label="Reason" placeholder="Optional" />
    </FormSheet>
  );
}
