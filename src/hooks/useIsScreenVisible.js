import { createContext, useContext } from 'react';

export const ScreenVisibilityContext = createContext(true);

/** False while another screen or tab covers this one. True outside the navigator. */
export default function useIsScreenVisible() {
  return useContext(ScreenVisibilityContext);
}
