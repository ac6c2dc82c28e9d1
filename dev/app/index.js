// The dev entry: the release app on the emulators, with the billing stand-in and one-tap sign-in.
import '../../src/services/intlPolyfills';
import { registerRootComponent } from 'expo';
import App from '../../App';
import { createStore } from '../../src/store/createStore';
import { installAutomationHooks } from './automationHooks';
import BillingControls from './BillingControls';
import billingStandIn from './billingStandIn';
import { connectToEmulators } from './connectToEmulators';
import DemoSignIn from './DemoSignIn';
import { DEV_HOST } from './devHost';

connectToEmulators(DEV_HOST);

const store = createStore();
installAutomationHooks(store);

registerRootComponent(() => (
  <App store={store} billing={billingStandIn} SignInFooter={DemoSignIn} SubscriptionFooter={BillingControls} />
));
