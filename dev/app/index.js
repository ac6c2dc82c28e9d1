// The dev entry: the release app on the emulators, with the billing stand-in and one-tap sign-in.
import '../../src/services/intlPolyfills';
import { registerRootComponent } from 'expo';
import App from '../../App';
import { signInWithToken } from '../../src/services/authSession';
import BillingControls from './BillingControls';
import billingStandIn from './billingStandIn';
import { connectToEmulators } from './connectToEmulators';
import DemoSignIn from './DemoSignIn';
import { DEV_HOST } from './devHost';

connectToEmulators(DEV_HOST);

// Browser tests and the benchmark sign in through this.
globalThis.signInWithToken = signInWithToken;

registerRootComponent(() => (
  <App billing={billingStandIn} SignInFooter={DemoSignIn} SubscriptionFooter={BillingControls} />
));
