import { useStaff } from '../../../hooks/useCatalog';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildPayRatesQuery } from '../../../services/queries/team';

/** A query for `{ member, payRates }`. `payRates` is null until pay has been set. */
export default function useStaffMember(staffId) {
  const member = useStaff().byId[staffId];
  const payRatesQuery = useLiveQuery(staffId && buildPayRatesQuery(staffId));
  if (payRatesQuery.data === undefined) return payRatesQuery;
  return { ...payRatesQuery, data: member ? { member, payRates: payRatesQuery.data } : null };
}
