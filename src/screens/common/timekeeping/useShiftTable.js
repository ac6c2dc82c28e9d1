import { normalizeSearchText } from '@bluebell/functions/domain/text';
import { addDays, getMonth } from '@bluebell/functions/domain/time/days';
import { getDayEnd, getDayStart, getMinuteOfDay } from '@bluebell/functions/domain/time/zonedTime';
import { isOpenShift } from '@bluebell/functions/domain/timekeeping/shifts';
import {
  columnFilteringFeature,
  createFilteredRowModel,
  createSortedRowModel,
  rowSortingFeature,
  sortFn_basic,
  tableFeatures,
  useTable,
} from '@tanstack/react-table';
import { useMemo } from 'react';
import { sortBy } from 'remeda';
import { useStaff } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import useShifts from './useShifts';

// A shift can be in an adjacent month's timesheet: it is still open, or was stored in another time zone.
const MARGIN_DAYS = 2;

const FEATURES = tableFeatures({
  columnFilteringFeature,
  rowSortingFeature,
  filteredRowModel: createFilteredRowModel(),
  sortedRowModel: createSortedRowModel(),
});

function isInPeriod(shift, { marginStart, start, end }) {
  return shift.clockIn < end && (isOpenShift(shift) ? shift.clockIn >= marginStart : shift.clockOut > start);
}

function createColumns(timezone) {
  return [
    { id: 'person', header: 'Person', accessorFn: (shift) => normalizeSearchText(shift.name), sortDescFirst: false },
    {
      id: 'day',
      header: 'Day',
      accessorFn: (shift) => shift.clockIn,
      filterFn: (row, _columnId, period) => isInPeriod(row.original, period),
    },
    {
      id: 'time',
      header: 'Time',
      accessorFn: (shift) => getMinuteOfDay(shift.clockIn, timezone),
      sortDescFirst: false,
    },
    { id: 'hours', header: 'Hours', accessorFn: (shift) => (shift.clockOut ?? shift.clockIn) - shift.clockIn },
  ];
}

const TABLE_OPTIONS = {
  features: FEATURES,
  defaultColumn: { sortFn: sortFn_basic },
  initialState: { sorting: [{ id: 'day', desc: true }] },
  enableSortingRemoval: false,
};

/** The shifts that overlap `range`, of one member or everyone, each with its member's `name`, in the table's order. */
export default function useShiftTable({ range: { fromDay, toDay }, staffId }) {
  const { timezone } = useSalon().business;
  const { byId: staffById } = useStaff();
  const marginDay = addDays(fromDay, -MARGIN_DAYS);
  const query = useShifts({ staffId, fromMonth: getMonth(marginDay), toMonth: getMonth(addDays(toDay, MARGIN_DAYS)) });

  const columns = useMemo(() => createColumns(timezone), [timezone]);
  // Rows that tie in the sorted column keep this order.
  const data = useMemo(
    () =>
      sortBy(query.data ?? [], [(shift) => shift.clockIn, 'desc']).map((shift) => ({
        ...shift,
        name: staffById[shift.staffId]?.name ?? '',
      })),
    [query.data, staffById],
  );
  const columnFilters = useMemo(() => {
    const period = {
      marginStart: getDayStart(marginDay, timezone),
      start: getDayStart(fromDay, timezone),
      end: getDayEnd(toDay, timezone),
    };
    return [{ id: 'day', value: period }];
  }, [fromDay, marginDay, timezone, toDay]);

  const table = useTable({ ...TABLE_OPTIONS, columns, data, state: { columnFilters } });
  return { query, columns: table.getAllColumns(), shifts: table.getRowModel().rows.map((row) => row.original) };
}
