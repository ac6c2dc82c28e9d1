import { useIsFocused } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import CrashFallback from '../components/frame/CrashFallback';
import PermissionDeniedPage from '../components/frame/PermissionDeniedPage';
import { ScreenVisibilityContext } from '../hooks/useIsScreenVisible';
import useSalon from '../hooks/useSalon';
import DashboardScreen from '../screens/common/dashboard/DashboardScreen';
import DeferredScreen from './DeferredScreen';
import { ROUTES_BY_NAME } from './routes';

/** Renders any route's screen, with its params as props, if the member has its permission. */
export default function RouteScreen({ route }) {
  const isFocused = useIsFocused();
  const { hasPermission } = useSalon();
  const { permission } = ROUTES_BY_NAME[route.name];

  if (!hasPermission(permission)) return <PermissionDeniedPage />;
  return (
    <ScreenVisibilityContext value={isFocused}>
      <ErrorBoundary FallbackComponent={CrashFallback}>
        {route.name === 'Home' ? <DashboardScreen /> : <DeferredScreen name={route.name} params={route.params} />}
      </ErrorBoundary>
    </ScreenVisibilityContext>
  );
}
