/** Makes `serviceIds` the only services that list `roomId` in their `roomIds`. */
export async function setRoomServices(store, roomId, serviceIds) {
  const [currentServices, selectedServicesById] = await Promise.all([
    store.query({ collection: 'services', where: [['roomIds', 'array-contains', roomId]] }),
    store.getMany('services', serviceIds),
  ]);

  for (const { id, roomIds } of currentServices) {
    if (!serviceIds.includes(id)) {
      store.update('services', id, { roomIds: roomIds.filter((other) => other !== roomId) });
    }
  }
  for (const { id, roomIds } of Object.values(selectedServicesById)) {
    if (!roomIds.includes(roomId)) store.update('services', id, { roomIds: [...roomIds, roomId] });
  }
}
