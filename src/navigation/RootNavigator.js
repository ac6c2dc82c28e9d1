import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import CenteredPage from '../components/frame/CenteredPage';
import LaunchIndicator from '../components/frame/LaunchIndicator';
import { loadModule } from '../hooks/useLazyModule';
import useSessionWatchers from '../hooks/useSessionWatchers';
import SignInScreen from '../screens/auth/SignInScreen';
import { selectIsSessionRestored, selectScope, selectUser } from '../store/sessionSlice';
import DeferredScreen, { importDeferredScreens } from './DeferredScreen';
import SalonRoot from './SalonRoot';

// Leaves the network and the main thread to the first screen's data.
const PRELOAD_DELAY_MS = 800;

// A failure is reported by the screen that next needs the module.
const preloadScreens = () => loadModule(importDeferredScreens).catch(() => {});

/** Shows the open business, or the steps that lead to one. */
export default function RootNavigator() {
  useSessionWatchers();
  const isRestored = useSelector(selectIsSessionRestored);
  const user = useSelector(selectUser);
  const scope = useSelector(selectScope);

  useEffect(() => {
    const timer = setTimeout(preloadScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (scope) return <SalonRoot key={scope} />;
  if (user) return <DeferredScreen name="ChooseBusiness" />;
  if (isRestored) return <SignInScreen />;
  return (
    <CenteredPage>
      <LaunchIndicator />
    </CenteredPage>
  );
}
