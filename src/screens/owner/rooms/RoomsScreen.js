import { useState } from 'react';
import Screen from '../../../components/frame/Screen';
import ListRow from '../../../components/ListRow';
import RecordList from '../../../components/RecordList';
import { useNamedRecords, useServices } from '../../../hooks/useCatalog';
import { ROOMS_QUERY } from '../../../services/queries/calendar';
import { formatServiceNames } from '../../common/calendar/appointmentText';
import RoomSheet from './RoomSheet';

const NEW_ROOM = { name: '', serviceIds: [] };

export default function RoomsScreen() {
  const rooms = useNamedRecords(ROOMS_QUERY);
  const { data: services = [] } = useServices();
  const [editedRoom, setEditedRoom] = useState(null);

  function renderRoom(room) {
    const roomServices = services.filter((service) => service.roomIds.includes(room.id));
    return (
      <ListRow
        icon="bed"
        hue="purple"
        title={room.name}
        caption={formatServiceNames(roomServices) || 'No service uses it yet'}
        onPress={() => setEditedRoom({ ...room, serviceIds: roomServices.map((service) => service.id) })}
      />
    );
  }

  const addRoom = () => setEditedRoom(NEW_ROOM);
  const emptyState = {
    icon: 'bed',
    hue: 'purple',
    title: 'No rooms or machines',
    message: 'Add one if your staff share it. The calendar then never books it twice.',
    action: { label: 'Add a room or machine', isWrite: true, onPress: addRoom },
  };
  return (
    <Screen
      isNarrow
      isScrollable={false}
      title="Rooms and machines"
      subtitle="Bookings reserve a free one automatically"
      addAction={{ label: 'New room', onPress: addRoom }}
    >
      <RecordList query={rooms} renderRow={renderRoom} empty={emptyState} />
      {editedRoom && <RoomSheet room={editedRoom} onClose={() => setEditedRoom(null)} />}
    </Screen>
  );
}
