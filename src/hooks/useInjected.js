import { createContext, useContext } from 'react';

export const InjectedContext = createContext({});

/** What the entry point handed to App: `billing`, and optionally the components `SignInFooter` and `SubscriptionFooter`. */
export default function useInjected() {
  return useContext(InjectedContext);
}
