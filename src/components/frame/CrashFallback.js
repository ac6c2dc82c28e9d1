import EmptyState from '../EmptyState';
import CenteredPage from './CenteredPage';

export default function CrashFallback({ resetErrorBoundary }) {
  return (
    <CenteredPage>
      <EmptyState
        icon="warning"
        hue="red"
        title="This screen ran into a problem"
        message="Everything you saved is safe. Check the connection, then try again."
        action={{ label: 'Try again', icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </CenteredPage>
  );
}
