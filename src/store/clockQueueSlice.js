import { createSlice } from '@reduxjs/toolkit';
import { createCommandKey, sendCommand } from '../services/callables';
import { deleteClockEvent, loadClockEvents, saveClockEvent } from '../services/clockQueueStorage';
import { getServerNow } from '../services/serverClock';
import { selectUser } from './sessionSlice';

/** After any other refusal, such as `no_response`, the event stays pending and is sent again. */
const FINAL_REFUSAL_REASONS = ['already_clocked_in', 'not_clocked_in', 'read_only', 'invalid_input'];
// A sent event still decides the clock button's state until the live query has caught up with it.
const SENT_EVENT_RETENTION_MS = 3000;
const NO_EVENTS = [];

/**
 * Clock events by staff id, oldest first: `{ key, staffId, direction, at, sequence, status, refusal }`.
 * `status` is `pending`, `sent` or `refused`. A member has no entry until their stored events have been restored.
 */
const clockQueueSlice = createSlice({
  name: 'clockQueue',
  initialState: {},
  reducers: {
    setEvents(state, { payload: { staffId, events } }) {
      state[staffId] = events;
    },
    addEvent(state, { payload: event }) {
      state[event.staffId]?.push(event);
    },
    updateEvent(state, { payload: event }) {
      state[event.staffId] &&= state[event.staffId].map((other) => (other.key === event.key ? event : other));
    },
    removeEvent(state, { payload: event }) {
      state[event.staffId] &&= state[event.staffId].filter((other) => other.key !== event.key);
    },
  },
});

const { setEvents, addEvent, updateEvent, removeEvent } = clockQueueSlice.actions;

const selectOwnQueue = (state) => state.clockQueue[selectUser(state)?.staffId];
export const selectIsClockQueueRestored = (state) => selectOwnQueue(state) !== undefined;
export const selectClockEvents = (state) => selectOwnQueue(state) ?? NO_EVENTS;
export const selectNextPendingEvent = (state) => selectClockEvents(state).find(({ status }) => status === 'pending');

export const restoreClockQueue = (staffId) => async (dispatch) => {
  dispatch(setEvents({ staffId, events: await loadClockEvents(staffId) }));
};

/** Resolves to the event once it is stored on the device, and rejects if it could not be stored. */
export const enqueueClockEvent = (direction) => async (dispatch, getState) => {
  const event = {
    key: createCommandKey(),
    staffId: selectUser(getState()).staffId,
    direction,
    at: getServerNow(),
    sequence: (selectClockEvents(getState()).at(-1)?.sequence ?? 0) + 1,
    status: 'pending',
  };
  await saveClockEvent(event);
  dispatch(addEvent(event));
  return event;
};

/** Safe to repeat: the server applies each `event.key` once. */
export const sendClockEvent = (event) => async (dispatch) => {
  const { key, staffId, direction, at } = event;
  try {
    await sendCommand('recordClockEvent', { staffId, direction, at }, { key });
  } catch ({ reason, details }) {
    if (!FINAL_REFUSAL_REASONS.includes(reason)) return;
    const refusedEvent = { ...event, status: 'refused', refusal: { reason, details } };
    await saveClockEvent(refusedEvent);
    dispatch(updateEvent(refusedEvent));
    return;
  }
  await deleteClockEvent(event);
  dispatch(updateEvent({ ...event, status: 'sent' }));
  setTimeout(() => dispatch(removeEvent(event)), SENT_EVENT_RETENTION_MS);
};

export const dismissClockEvent = (event) => async (dispatch) => {
  await deleteClockEvent(event);
  dispatch(removeEvent(event));
};

export default clockQueueSlice;
