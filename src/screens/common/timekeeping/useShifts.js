import { hasCurrentFormat } from '@bluebell/functions/domain/business/dataFormat';
import { listTimesheetShifts } from '@bluebell/functions/domain/timekeeping/timesheets';
import { useMemo } from 'react';
import useCommandQuery from '../../../hooks/useCommandQuery';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildTimesheetsQuery } from '../../../services/queries/team';

/** A live query for the shifts of the months `fromMonth` to `toMonth`. Without a `staffId` it covers everyone. */
export default function useShifts({ staffId, fromMonth, toMonth }) {
  const hasTimesheets = hasCurrentFormat(useSalon().business);
  const migrationQuery = useCommandQuery('migrateBusiness', !hasTimesheets && {});
  const query = useLiveQuery(hasTimesheets && buildTimesheetsQuery({ staffId, fromMonth, toMonth }));
  const shifts = useMemo(() => query.data && listTimesheetShifts(query.data), [query.data]);

  if (!hasTimesheets) return { ...migrationQuery, data: undefined, isLoading: !migrationQuery.error };
  return { ...query, data: shifts };
}
