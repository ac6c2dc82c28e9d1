import { getDayStart } from '@bluebell/functions/domain/time/zonedTime';
import { buildOpenRequestsQuery } from '../services/queries/requests';
import useLiveQuery from './useLiveQuery';
import useSalon from './useSalon';

/** The unanswered online requests from today on, soonest first. A practitioner gets only their own. */
export default function useOpenRequests() {
  const { business, member, today, hasPermission } = useSalon();
  const staffId = hasPermission('manageAllAppointments') ? null : member.id;
  return useLiveQuery(buildOpenRequestsQuery({ fromInstant: getDayStart(today, business.timezone), staffId }));
}
