import { isBookable } from '@bluebell/functions/domain/availability/performers';
import { saveWaitlistEntrySchema } from '@bluebell/functions/domain/waitlist/schemas';
import { omit } from 'remeda';
import ChipGroup from '../../../components/ChipGroup';
import CustomerInput from '../../../components/customers/CustomerInput';
import DeleteRecordButton from '../../../components/DeleteRecordButton';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import SelectInput from '../../../components/form/SelectInput';
import { useStaff } from '../../../hooks/useCatalog';
import useCommandForm from '../../../hooks/useCommandForm';
import useDisclosure from '../../../hooks/useDisclosure';
import { toOptions, toRecordOptions } from '../../../utils/options';
import ServicesInput from '../../common/calendar/ServicesInput';
import DayRangeFields from '../schedules/DayRangeFields';
import { DAY_PART_LABELS } from './dayPartLabels';

const NEW_ENTRY = { customerId: null, serviceIds: [], staffId: null, dayPart: 'any', note: '' };

/** Edits `entry`, which for a new one holds only its `fromDay` and `toDay`. */
export default function WaitlistEntrySheet({ entry, onClose }) {
  const staff = useStaff();
  const serviceSheet = useDisclosure();
  const form = useCommandForm({
    command: 'saveWaitlistEntry',
    schema: saveWaitlistEntrySchema,
    initialValues: { ...NEW_ENTRY, ...omit(entry, ['days', 'createdAt']) },
    successMessage: 'Waiting list saved',
    onSaved: onClose,
  });
  const staffOptions = [{ value: null, label: 'Anyone' }, ...toRecordOptions(staff.active.filter(isBookable))];

  return (
    <FormSheet
      title={entry.id ? 'Waiting customer' : 'Add to waiting list'}
      form={form}
      submit={{ label: 'Save' }}
      onClose={onClose}
    >
      <Field name="customerId" label="Customer" as={CustomerInput} />
      <Field name="serviceIds" label="Services" as={ServicesInput} sheet={serviceSheet} />
      <Field name="staffId" label="Staff member" as={SelectInput} options={staffOptions} />
      <DayRangeFields />
      <Field name="dayPart" label="Time of day" as={ChipGroup} options={toOptions(DAY_PART_LABELS)} />
      <Field name="note" label="Note" placeholder="Optional" />
      {entry.id ? (
        <DeleteRecordButton
          command="deleteWaitlistEntry"
          id={entry.id}
          label="Remove from waiting list"
          message="This customer is no longer suggested when a slot opens up."
          onDeleted={onClose}
        />
      ) : null}
    </FormSheet>
  );
}
