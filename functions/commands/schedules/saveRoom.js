import { Refusal } from '../../domain/refusal.js';
import { MAX_ROOM_COUNT } from '../../domain/schedules/limits.js';
import { saveRoomSchema } from '../../domain/schedules/schemas.js';
import { setRoomServices } from './setRoomServices.js';

async function assertBelowRoomLimit(store) {
  const rooms = await store.query({ collection: 'rooms', limit: MAX_ROOM_COUNT });
  if (rooms.length === MAX_ROOM_COUNT) throw new Refusal('room_limit_reached', { limit: MAX_ROOM_COUNT });
}

export default {
  schema: saveRoomSchema,
  permission: 'manageServices',
  listPrefetchIds: ({ input }) => ({ rooms: [input.id], services: input.serviceIds ?? [] }),

  async execute({ store, input }) {
    const existing = await store.getIfGiven('rooms', input.id);
    if (!existing) await assertBelowRoomLimit(store);

    const id = existing?.id ?? store.createId();
    store.set('rooms', id, { name: input.name });
    if (input.serviceIds) await setRoomServices(store, id, input.serviceIds);
    return { id };
  },
};
