import { ActivityIndicator } from 'react-native';
import CenteredPage from '../components/frame/CenteredPage';
import palette from '../constants/palette';
import useLazyModule from '../hooks/useLazyModule';

export const importDeferredScreens = () => import('../screens/deferredScreens');

export default function DeferredScreen({ name, params }) {
  const ScreenComponent = useLazyModule(importDeferredScreens)?.[name];
  if (ScreenComponent) return <ScreenComponent {...params} />;
  return (
    <CenteredPage>
      <ActivityIndicator aria-label="Loading" color={palette.accent} />
    </CenteredPage>
  );
}
