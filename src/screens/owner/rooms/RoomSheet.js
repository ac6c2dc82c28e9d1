import { saveRoomSchema } from '@bluebell/functions/domain/schedules/schemas';
import DeleteRecordButton from '../../../components/DeleteRecordButton';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import SelectInput from '../../../components/form/SelectInput';
import { useServices } from '../../../hooks/useCatalog';
import useCommandForm from '../../../hooks/useCommandForm';
import { toRecordOptions } from '../../../utils/options';

/** `room` is `{ id?, name, serviceIds }`. */
export default function RoomSheet({ room, onClose }) {
  const services = useServices();
  const form = useCommandForm({
    command: 'saveRoom',
    schema: saveRoomSchema,
    initialValues: room,
    successMessage: 'Room saved',
    onSaved: onClose,
  });

  return (
    <FormSheet title="Room or machine" form={form} submit={{ label: 'Save room' }} onClose={onClose}>
      <Field name="name" label="Name" placeholder="Treatment room 1" autoFocus={!room.id} />
      <Field
        name="serviceIds"
        label="Services that use it"
        hint="A service with several rooms needs only one of them to be free."
        as={SelectInput}
        isMultiple
        options={toRecordOptions(services.active)}
      />
      {room.id ? (
        <DeleteRecordButton
          command="deleteRoom"
          id={room.id}
          label="Remove this room"
          message="Its services no longer use it. Booked visits stay as they are."
          onDeleted={onClose}
        />
      ) : null}
    </FormSheet>
  );
}
