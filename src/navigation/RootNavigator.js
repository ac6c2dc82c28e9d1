import { useSelector } from 'react-redux';
import CenteredPage from '../components/frame/CenteredPage';
import LaunchIndicator from '../components/frame/LaunchIndicator';
import useSessionWatchers from '../hooks/useSessionWatchers';
import { selectIsSessionRestored, selectScope } from '../store/sessionSlice';
import LazyScreen from './LazyScreen';
import SalonRoot from './SalonRoot';

const loadAuthFlow = () => import('../screens/auth/AuthFlow');

/** Shows the open business, or the steps that lead to one. */
export default function RootNavigator() {
  useSessionWatchers();
  const isRestored = useSelector(selectIsSessionRestored);
  const scope = useSelector(selectScope);

  if (scope) return <SalonRoot key={scope} />;
  if (isRestored) return <LazyScreen load={loadAuthFlow} />;
  return (
    <CenteredPage>
      <LaunchIndicator />
    </CenteredPage>
  );
}
