import { PROFILE_DEFAULTS } from '@bluebell/functions/domain/clinical/profileRecord';
import { indexBy } from 'remeda';
import { useStaff } from '../../../hooks/useCatalog';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { PRACTITIONER_PROFILES_QUERY } from '../../../services/queries/clinical';
import { combineQueries } from '../../../utils/combineQueries';

/** A query of all staff records, each joined with its practitioner profile. */
export function usePractitioners() {
  const query = combineQueries({ staff: useStaff(), profiles: useLiveQuery(PRACTITIONER_PROFILES_QUERY) });
  if (!query.data) return query;

  const profilesById = indexBy(query.data.profiles, (profile) => profile.id);
  const data = query.data.staff.map((member) => ({ ...PROFILE_DEFAULTS, ...profilesById[member.id], ...member }));
  return { ...query, data };
}

export function usePractitioner(staffId) {
  const query = usePractitioners();
  return { ...query, data: query.data && (query.data.find(({ id }) => id === staffId) ?? null) };
}
