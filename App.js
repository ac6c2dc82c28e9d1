import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import CrashFallback from './src/components/frame/CrashFallback';
import GestureRoot from './src/components/frame/GestureRoot';
import FeedbackHost from './src/components/overlay/FeedbackHost';
import { InjectedContext } from './src/hooks/useInjected';
import RootNavigator from './src/navigation/RootNavigator';

/** The entry point initializes the backend first, and hands in the store and what `useInjected` returns. */
export default function App({ store, ...injected }) {
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <InjectedContext value={injected}>
            <ErrorBoundary FallbackComponent={CrashFallback}>
              <RootNavigator />
            </ErrorBoundary>
            <FeedbackHost />
          </InjectedContext>
        </Provider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
