import { createContext, useContext } from 'react';

export const InjectedContext = createContext({});

/** What the entry point handed to App: `{ billing, SignInFooter }`. */
export default function useInjected() {
  return useContext(InjectedContext);
}
