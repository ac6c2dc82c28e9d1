import { formatCount } from '@bluebell/functions/domain/text';
import { View } from 'react-native';
import Badge from '../components/Badge';
import useOpenRequestCount from '../hooks/useOpenRequestCount';

export default function RequestCountBadge({ style }) {
  const requestCount = useOpenRequestCount();
  if (!requestCount) return null;
  return (
    <View role="img" aria-label={formatCount(requestCount, 'request')} style={style}>
      <Badge label={requestCount} hue="orange" />
    </View>
  );
}
