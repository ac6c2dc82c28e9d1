import { isBookable } from '@bluebell/functions/domain/availability/performers';
import { findWaitlistMatches } from '@bluebell/functions/domain/waitlist/matches';
import { useMemo } from 'react';
import { buildDayWaitlistQuery } from '../services/queries/calendar';
import { PRACTITIONER_PROFILES_QUERY } from '../services/queries/clinical';
import useCalendar from './useCalendar';
import { useServices, useStaff } from './useCatalog';
import useLiveQuery from './useLiveQuery';
import useNow from './useNow';
import useSalon from './useSalon';

/** The waiting customers who fit on `day`, or into `freedInterval` of it. A falsy or past `day` reads nothing. */
export default function useWaitlistMatches(day, freedInterval) {
  const { today, hasPermission } = useSalon();
  const now = useNow();
  const staff = useStaff();
  const services = useServices();
  const isEnabled = Boolean(day) && day >= today && hasPermission('manageAllAppointments');
  const { data: entries } = useLiveQuery(isEnabled && buildDayWaitlistQuery(day));
  const hasEntries = entries?.length > 0;
  const { data: profiles } = useLiveQuery(hasEntries && PRACTITIONER_PROFILES_QUERY);
  const { calendar, appointmentsQuery } = useCalendar(hasEntries && [day]);
  const isLoaded = Boolean(profiles && services.data && appointmentsQuery.data);

  return useMemo(() => {
    if (!isLoaded) return [];
    return findWaitlistMatches(calendar, entries, {
      day,
      freedInterval,
      now,
      profiles,
      servicesById: services.byId,
      staff: staff.active.filter(isBookable),
    });
  }, [calendar, day, entries, freedInterval, isLoaded, now, profiles, services.byId, staff.active]);
}
