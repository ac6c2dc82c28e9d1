import './src/services/intlPolyfills';
import { registerRootComponent } from 'expo';
import App from './App';
import { initializeBackend } from './src/services/backend';
import billing from './src/services/billing';
import { createStore } from './src/store/createStore';

initializeBackend({
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});

const store = createStore();

registerRootComponent(() => <App store={store} billing={billing} />);
