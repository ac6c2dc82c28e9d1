import useAppNavigation from '../../hooks/useAppNavigation';
import EmptyState from '../EmptyState';
import CenteredPage from './CenteredPage';

export default function PermissionDeniedPage() {
  const { openScreen } = useAppNavigation();
  return (
    <CenteredPage>
      <EmptyState
        icon="lock-closed"
        hue="grey"
        title="Not open to your role"
        message="Ask the owner if you need this screen."
        action={{ label: 'Go to Home', onPress: () => openScreen('Home') }}
      />
    </CenteredPage>
  );
}
