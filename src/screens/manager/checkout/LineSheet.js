import { QUANTITY_DECIMALS } from '@bluebell/functions/domain/quantity';
import { listPerformers } from '@bluebell/functions/domain/till/performers';
import { useDispatch } from 'react-redux';
import { sortBy, uniqueBy } from 'remeda';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import AmountFieldRow from '../../../components/form/AmountFieldRow';
import AmountInput from '../../../components/form/AmountInput';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import SelectInput from '../../../components/form/SelectInput';
import useSalon from '../../../hooks/useSalon';
import { cartActions } from '../../../store/cartSlice';
import QuantityStepper from './QuantityStepper';
import useLineForm from './useLineForm';
import useTill from './useTill';

function listPerformerOptions(line, facts) {
  const members = [...listPerformers(line, facts), facts.staff[line.performerId]].filter(Boolean);
  const sortedMembers = sortBy(
    uniqueBy(members, (member) => member.id),
    (member) => !member.takesBookings,
    (member) => member.name,
  );
  return sortedMembers.map(({ id, name }) => ({ value: id, label: name, avatarName: name }));
}

function listCourseOptions(courses) {
  const options = courses.map(({ id, name, sessionsLeft }) => ({ value: id, label: `${name} · ${sessionsLeft} left` }));
  return [...uniqueBy(options, (option) => option.value), { value: null, label: 'Do not use a course' }];
}

export default function LineSheet({ line, onClose }) {
  const dispatch = useDispatch();
  const { formatMoney } = useSalon();
  const { facts } = useTill();
  const { form, courses, needsReason } = useLineForm(line, onClose);

  return (
    <FormSheet
      title={line.name}
      subtitle={`${line.appointmentId ? 'Booked at' : 'Usual price'} ${formatMoney(line.listPrice)}`}
      form={form}
      submit={{ label: 'Done', isWrite: false }}
      onClose={onClose}
    >
      <Field
        name="performerId"
        label={line.kind === 'service' ? 'Done by' : 'Sold by'}
        as={SelectInput}
        options={listPerformerOptions(line, facts)}
        emptyMessage="Nobody may perform this service today. Check the practitioners’ services and licences."
      />
      {!line.appointmentId && (
        <Field
          name="qty"
          label="Quantity"
          as={QuantityStepper}
          decimals={line.kind === 'product' ? QUANTITY_DECIMALS : 0}
        />
      )}
      {courses.length > 0 && (
        <Field name="courseCardId" label="Pay with a course" as={ChipGroup} options={listCourseOptions(courses)} />
      )}
      {!form.values.courseCardId && (
        <AmountFieldRow>
          <Field name="unitPrice" label="Price" as={AmountInput} />
          <Field name="discount" label="Discount" as={AmountInput} />
        </AmountFieldRow>
      )}
      {needsReason && <Field name="reason" label="Reason" hint="The owner sees this in the activity log." />}
      <Button
        label="Remove from cart"
        icon="trash"
        variant="danger"
        isCompact
        onPress={() => dispatch(cartActions.removeLine(line.id))}
      />
    </FormSheet>
  );
}
