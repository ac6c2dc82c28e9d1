import { buildReport } from '@bluebell/functions/domain/reports/report';
import { useMemo } from 'react';
import { useNamedRecords, useProducts, useServices, useStaff } from '../../../hooks/useCatalog';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { CARD_TEMPLATES_QUERY } from '../../../services/queries/catalog';
import { buildDayTotalsQuery } from '../../../services/queries/ledgers';
import { combineQueries } from '../../../utils/combineQueries';
import { buildBreakdownSections } from './breakdownSections';
import { buildFigureSections } from './figureSections';

/** A query for the report of `period`, with labeled `figureSections` and `breakdownSections`. */
export default function useReport({ range, previousRange }) {
  const catalogs = {
    services: useServices(),
    products: useProducts(),
    cards: useNamedRecords(CARD_TEMPLATES_QUERY),
    staff: useStaff(),
  };
  const currentQuery = useLiveQuery(buildDayTotalsQuery(range));
  const previousQuery = useLiveQuery(buildDayTotalsQuery(previousRange));
  const { data: dayTotals } = currentQuery;
  const { data: previousDayTotals } = previousQuery;
  const report = useMemo(
    () => dayTotals && previousDayTotals && buildReport({ range, dayTotals, previousDayTotals }),
    [dayTotals, previousDayTotals, range],
  );

  const query = combineQueries({ ...catalogs, currentQuery, previousQuery });
  const data = query.data && {
    ...report,
    range,
    previousRange,
    figureSections: buildFigureSections(report),
    breakdownSections: buildBreakdownSections(report.breakdowns, catalogs),
  };
  return { ...query, data };
}
