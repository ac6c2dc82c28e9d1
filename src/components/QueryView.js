import useIsOffline from '../hooks/useIsOffline';
import useSalon from '../hooks/useSalon';
import { getRefusalMessage } from '../utils/refusalMessage';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

/** Renders `children(data)` once `query` has data, and otherwise its loading, failed, denied, offline or missing state. */
export default function QueryView({ query, skeleton = <Skeleton />, children }) {
  const isOffline = useIsOffline();
  const { business } = useSalon();

  if (query.data === null) {
    return (
      <EmptyState icon="search" hue="grey" title="Not found" message={getRefusalMessage({ reason: 'not_found' })} />
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline"
        hue="grey"
        title="Not available offline"
        message={getRefusalMessage({ reason: 'offline' })}
      />
    );
  }
  if (!query.error) return skeleton;
  if (query.error.reason === 'permission_denied') {
    return (
      <EmptyState
        icon="lock-closed"
        hue="grey"
        title="Not open to your role"
        message="Ask the owner if you need this."
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      hue="red"
      title="This did not load"
      message={getRefusalMessage(query.error, business)}
      action={{ label: 'Retry', icon: 'refresh', onPress: query.retry }}
    />
  );
}
