import { createContext, useContext } from 'react';

export const SalonContext = createContext({ business: null, isReadOnly: false });

/**
 * The open business and who is using it:
 * `{ business, member, today, isReadOnly, hasPermission(permission), formatMoney(amount) }`.
 */
export default function useSalon() {
  return useContext(SalonContext);
}
