import { useEffect } from 'react';
import { Platform } from 'react-native';
import useClockQueueSync from '../hooks/useClockQueueSync';
import useLiveQuery from '../hooks/useLiveQuery';
import useSalon from '../hooks/useSalon';
import {
  CUSTOMER_DIRECTORY_QUERY,
  PREFERENCES_QUERY,
  PRODUCTS_QUERY,
  SERVICES_QUERY,
} from '../services/queries/session';
import { ROUTES } from './routes';
import { preloadScreens } from './screenLoader';

const PRELOAD_DELAY_MS = 1000;

/** The work that goes on while a business is open, whichever screen is visible. */
export default function BackgroundTasks() {
  const { hasPermission } = useSalon();

  // Subscribed once here, so that no screen pays for reading them again.
  useLiveQuery(SERVICES_QUERY);
  useLiveQuery(PRODUCTS_QUERY);
  useLiveQuery(CUSTOMER_DIRECTORY_QUERY);
  useLiveQuery(PREFERENCES_QUERY);
  useClockQueueSync();

  useEffect(() => {
    // A phone's bundle already holds every screen.
    if (Platform.OS !== 'web') return undefined;
    const permittedRoutes = ROUTES.filter((route) => hasPermission(route.permission));
    const timer = setTimeout(() => preloadScreens(permittedRoutes), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasPermission]);

  return null;
}
