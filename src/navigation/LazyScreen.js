import { ActivityIndicator } from 'react-native';
import CenteredPage from '../components/frame/CenteredPage';
import palette from '../constants/palette';
import { useLazyModule } from './screenLoader';

export default function LazyScreen({ load, params }) {
  const screenModule = useLazyModule(load);
  if (screenModule) return <screenModule.default {...params} />;
  return (
    <CenteredPage>
      <ActivityIndicator aria-label="Loading" color={palette.accent} />
    </CenteredPage>
  );
}
