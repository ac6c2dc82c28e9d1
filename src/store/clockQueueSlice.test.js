import { Refusal } from '@bluebell/functions/domain/refusal';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { sendCommand } from '../services/callables';
import { loadClockEvents } from '../services/clockQueueStorage';
import { eraseOtherSalonData } from '../services/deviceStorage';
import { enqueueClockEvent, restoreClockQueue, selectClockEvents, sendClockEvent } from './clockQueueSlice';
import { createStore } from './createStore';
import { setUser } from './sessionSlice';

jest.mock('../services/callables', () => ({ sendCommand: jest.fn(), createCommandKey: () => 'event-1' }));

let store;
beforeEach(async () => {
  await AsyncStorage.clear();
  store = createStore();
  store.dispatch(setUser({ uid: 'user-1', businessId: 'business-1', staffId: 'staff-1', role: 'practitioner' }));
  await store.dispatch(restoreClockQueue('staff-1'));
});

test('an event that cannot be stored is not confirmed', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Storage is full'));

  await expect(store.dispatch(enqueueClockEvent('in'))).rejects.toThrow('Storage is full');

  expect(selectClockEvents(store.getState())).toEqual([]);
});

test('an event survives the erasure of salon data at sign-out', async () => {
  const event = await store.dispatch(enqueueClockEvent('in'));

  await eraseOtherSalonData(null);

  expect(await loadClockEvents('staff-1')).toEqual([event]);
});

test.each(['no_response', 'unauthenticated', 'not_a_member', 'permission_denied'])(
  'an event stays pending after the refusal %s',
  async (reason) => {
    const event = await store.dispatch(enqueueClockEvent('in'));
    sendCommand.mockRejectedValueOnce(new Refusal(reason));

    await store.dispatch(sendClockEvent(event));

    expect(await loadClockEvents('staff-1')).toEqual([event]);
  },
);
