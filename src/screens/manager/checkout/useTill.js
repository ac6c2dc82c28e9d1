import { createContext, useContext } from 'react';

export const TillContext = createContext(null);

/** `{ cart, facts, preview, isLoading, isCharging, chargeCart }` of the enclosing Till. */
export default function useTill() {
  return useContext(TillContext);
}
