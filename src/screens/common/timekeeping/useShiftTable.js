import { normalizeSearchText } from '@bluebell/functions/domain/text';
import { getDayStart, getMinuteOfDay } from '@bluebell/functions/domain/time/zonedTime';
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
import { useStaff } from '../../../hooks/useCatalog';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildShiftRangeQuery } from '../../../services/queries/team';

const FEATURES = tableFeatures({
  columnFilteringFeature,
  rowSortingFeature,
  filteredRowModel: createFilteredRowModel(),
  sortedRowModel: createSortedRowModel(),
});

const COLUMNS = [
  { id: 'person', header: 'Person', accessorFn: (shift) => normalizeSearchText(shift.name), sortDescFirst: false },
  {
    id: 'day',
    header: 'Day',
    accessorFn: (shift) => shift.clockIn,
    filterFn: ({ original: shift }, _columnId, rangeStart) => isOpenShift(shift) || shift.clockOut > rangeStart,
  },
  { id: 'time', header: 'Time', accessorFn: (shift) => shift.startMinute, sortDescFirst: false },
  { id: 'hours', header: 'Hours', accessorFn: (shift) => (shift.clockOut ?? shift.clockIn) - shift.clockIn },
];

const TABLE_OPTIONS = {
  features: FEATURES,
  columns: COLUMNS,
  defaultColumn: { sortFn: sortFn_basic },
  initialState: { sorting: [{ id: 'day', desc: true }] },
  enableSortingRemoval: false,
};

/** The shifts that overlap `range`, of one member or everyone, each with its member's `name`, in the table's order. */
export default function useShiftTable({ range, staffId }) {
  const { timezone } = useSalon().business;
  const { byId: staffById } = useStaff();
  const query = useLiveQuery(buildShiftRangeQuery({ range, staffId, timezone }));

  const data = useMemo(
    () =>
      (query.data ?? []).map((shift) => ({
        ...shift,
        name: staffById[shift.staffId]?.name ?? '',
        startMinute: getMinuteOfDay(shift.clockIn, timezone),
      })),
    [query.data, staffById, timezone],
  );
  const rangeStart = getDayStart(range.fromDay, timezone);
  const columnFilters = useMemo(() => [{ id: 'day', value: rangeStart }], [rangeStart]);

  const table = useTable({ ...TABLE_OPTIONS, data, state: { columnFilters } });
  return { query, columns: table.getAllColumns(), shifts: table.getRowModel().rows.map((row) => row.original) };
}
