import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { buildOwnOpenShiftQuery } from '../services/queries/team';
import {
  restoreClockQueue,
  selectIsClockQueueRestored,
  selectNextPendingEvent,
  sendClockEvent,
} from '../store/clockQueueSlice';
import useIsOffline from './useIsOffline';
import useLiveQuery from './useLiveQuery';
import useSalon from './useSalon';

const RETRY_INTERVAL_MS = 15_000;

/** Sends the signed-in member's stored clock events, one at a time and oldest first, whenever the app is online. */
export default function useClockQueueSync() {
  const dispatch = useDispatch();
  const { member } = useSalon();
  const isOffline = useIsOffline();
  const isRestored = useSelector(selectIsClockQueueRestored);
  const nextEvent = useSelector(selectNextPendingEvent);
  // Keeps the offline copy current on every screen.
  useLiveQuery(buildOwnOpenShiftQuery(member.id));

  useEffect(() => {
    if (!isRestored) dispatch(restoreClockQueue(member.id));
  }, [dispatch, isRestored, member.id]);

  useEffect(() => {
    if (!nextEvent || isOffline) return undefined;
    const sendNextEvent = () => dispatch(sendClockEvent(nextEvent));
    sendNextEvent();
    const timer = setInterval(sendNextEvent, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOffline, nextEvent]);
}
