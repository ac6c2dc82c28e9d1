import { idInputSchema } from '../../domain/fieldSchemas.js';
import { setRoomServices } from './setRoomServices.js';

export default {
  schema: idInputSchema,
  permission: 'manageServices',
  listPrefetchIds: ({ input }) => ({ rooms: [input.id] }),

  async execute({ store, input }) {
    const { id } = await store.getRequired('rooms', input.id);
    store.delete('rooms', id);
    await setRoomServices(store, id, []);
    return { id };
  },
};
