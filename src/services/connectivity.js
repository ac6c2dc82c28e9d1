import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';

// The default reachability probe contacts a third party. Firestore's own connection state replaces it.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Skips Firestore's reconnection backoff, which grows to a minute. */
async function reconnectFirestore() {
  await disableNetwork(getFirestore());
  await enableNetwork(getFirestore());
}

/** Reports a lost network at once. A device that starts without one is left to Firestore, which may be local. */
export function watchNetwork(onChange) {
  let hasBeenConnected = false;
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    hasBeenConnected ||= isConnected === true;
    const isOffline = hasBeenConnected && isConnected === false;
    if (wasOffline && !isOffline) reconnectFirestore();
    wasOffline = isOffline;
    onChange({ isOffline });
  });
}
