import { useIsFocused } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import EmptyState from '../components/EmptyState';
import CenteredPage from '../components/frame/CenteredPage';
import CrashFallback from '../components/frame/CrashFallback';
import useAppNavigation from '../hooks/useAppNavigation';
import { ScreenVisibilityContext } from '../hooks/useIsScreenVisible';
import useSalon from '../hooks/useSalon';
import DashboardScreen from '../screens/common/dashboard/DashboardScreen';
import DeferredScreen from './DeferredScreen';
import { ROUTES_BY_NAME } from './routes';

/** Renders any route's screen, with its params as props, if the member has its permission. */
export default function RouteScreen({ route }) {
  const isFocused = useIsFocused();
  const { hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const { permission } = ROUTES_BY_NAME[route.name];

  if (!hasPermission(permission)) {
    const action = { label: 'Go to Home', onPress: () => openScreen('Home') };
    return (
      <CenteredPage>
        <EmptyState
          icon="lock-closed"
          hue="grey"
          title="Not open to your role"
          message="Ask the owner if you need this screen."
          action={action}
        />
      </CenteredPage>
    );
  }
  return (
    <ScreenVisibilityContext value={isFocused}>
      <ErrorBoundary FallbackComponent={CrashFallback}>
        {route.name === 'Home' ? <DashboardScreen /> : <DeferredScreen name={route.name} params={route.params} />}
      </ErrorBoundary>
    </ScreenVisibilityContext>
  );
}
