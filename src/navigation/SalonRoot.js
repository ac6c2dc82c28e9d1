import { useEffect } from 'react';
import CenteredPage from '../components/frame/CenteredPage';
import LaunchIndicator from '../components/frame/LaunchIndicator';
import QueryView from '../components/QueryView';
import useClockSync from '../hooks/useClockSync';
import useMembership from '../hooks/useMembership';
import { cancelPrompts } from '../store/feedback';
import AppNavigator from './AppNavigator';
import BackgroundTasks from './BackgroundTasks';
import SalonProvider from './SalonProvider';

/** Waits for the business, the member and the server's time, which every screen relies on. */
export default function SalonRoot() {
  const membership = useMembership();
  const isClockReady = useClockSync();
  useEffect(() => cancelPrompts, []);

  if (!membership.data || !isClockReady) {
    return (
      <CenteredPage>
        <QueryView query={membership} skeleton={<LaunchIndicator />}>
          {() => <LaunchIndicator />}
        </QueryView>
      </CenteredPage>
    );
  }
  return (
    <SalonProvider {...membership.data}>
      <AppNavigator />
      <BackgroundTasks />
    </SalonProvider>
  );
}
