import { reassignAppointmentsSchema } from '@bluebell/functions/domain/appointments/schemas';
import { formatCount } from '@bluebell/functions/domain/text';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import SelectInput from '../../../components/form/SelectInput';
import { useStaff } from '../../../hooks/useCatalog';
import useCommandForm from '../../../hooks/useCommandForm';
import { showToast } from '../../../store/feedback';
import { toRecordOptions } from '../../../utils/options';

export default function HandOverSheet({ member, bookingCount, onClose }) {
  const staff = useStaff();
  const form = useCommandForm({
    command: 'reassignAppointments',
    schema: reassignAppointmentsSchema,
    initialValues: { fromStaffId: member.id, toStaffId: null },
    overrideLabel: 'Hand over anyway',
    onSaved({ visitCount, hasMore }, { toStaffId }) {
      const summary = `${formatCount(visitCount, 'booking')} handed to ${staff.byId[toStaffId].name}`;
      showToast(hasMore ? `${summary}. Repeat for the rest.` : summary);
      if (!hasMore) onClose();
    },
  });

  return (
    <FormSheet
      title="Hand over their bookings?"
      subtitle={`${member.name} has ${formatCount(bookingCount, 'upcoming booking')}`}
      form={form}
      submit={{ label: 'Hand over bookings' }}
      onClose={onClose}
    >
      <Field
        name="toStaffId"
        label="Colleague"
        hint="The times stay the same. You are warned about any clash."
        as={SelectInput}
        options={toRecordOptions(staff.active.filter((colleague) => colleague.takesBookings))}
        emptyMessage="Nobody else takes bookings."
      />
    </FormSheet>
  );
}
