import useClockQueueSync from '../hooks/useClockQueueSync';
import useLiveQuery from '../hooks/useLiveQuery';
import {
  CUSTOMER_DIRECTORY_QUERY,
  PREFERENCES_QUERY,
  PRODUCTS_QUERY,
  SERVICES_QUERY,
} from '../services/queries/session';

/** The work that goes on while a business is open, whichever screen is visible. */
export default function BackgroundTasks() {
  // Subscribed once here, so that no screen pays for reading them again.
  useLiveQuery(SERVICES_QUERY);
  useLiveQuery(PRODUCTS_QUERY);
  useLiveQuery(CUSTOMER_DIRECTORY_QUERY);
  useLiveQuery(PREFERENCES_QUERY);
  useClockQueueSync();
  return null;
}
