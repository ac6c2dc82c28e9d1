import { StyleSheet } from 'react-native';
import { clamp } from 'remeda';
import { FLOATING_BUTTON_CLEARANCE } from '../../../../components/FloatingButton';
import palette from '../../../../constants/palette';
import useIsWide from '../../../../hooks/useIsWide';
import useNow from '../../../../hooks/useNow';
import useSalon from '../../../../hooks/useSalon';
import useWriteBlockReason from '../../../../hooks/useWriteBlockReason';
import { findColumnIndex } from '../grid/columns';
import DayHeader from '../grid/DayHeader';
import { getColumnWidth } from '../grid/geometry';
import GridFrame from '../grid/GridFrame';
import StaffHeader from '../grid/StaffHeader';
import useGridViewport from '../grid/useGridViewport';
import useScrollTarget from '../grid/useScrollTarget';
import BoardCell from './BoardCell';
import { createBoardLayout } from './boardLayout';
import { formatFreeTime } from './freeTimeText';
import useMountedRows from './useMountedRows';

/**
 * A week with a column per person and a row per day. Each cell lists its appointments in order of time.
 * One person's cells are wide enough to list their free time too.
 */
export default function WeekBoard({ columns, staff, focus, isLoaded, onDrop, onSwipe, ...pressHandlers }) {
  const isWritable = useWriteBlockReason() === null;
  const { timezone } = useSalon().business;
  const now = useNow();
  const addFreeTimeText = (column) => ({ ...column, freeTimeText: formatFreeTime(column, { now, timezone }) });
  const boardColumns = isLoaded && staff.length === 1 ? columns.map(addFreeTimeText) : columns;

  const viewport = useGridViewport();
  const columnWidth = getColumnWidth('board', staff.length, viewport.width);
  const bottomInset = useIsWide() ? 0 : FLOATING_BUTTON_CLEARANCE;
  const layout = createBoardLayout(boardColumns, {
    staffCount: staff.length,
    columnWidth,
    minHeight: viewport.height,
    bottomInset,
  });
  const mountedIndexes = viewport.listMountedColumnIndexes(staff.length, columnWidth);
  const mountedRows = useMountedRows(layout.rows, viewport);

  const { horizontalRef, verticalRef, canScroll } = viewport;
  const focusedRow = layout.rows.find(({ day }) => day === focus.day);
  useScrollTarget(horizontalRef, { x: findColumnIndex(focusedRow.columns, focus) * columnWidth, canScroll });
  useScrollTarget(verticalRef, {
    y: clamp(layout.height - viewport.height, { min: 0, max: focusedRow.top }),
    // Rows grow with their appointments, and a booking at another desk must not scroll this one.
    targetKey: `${focus.day}/${focus.start}/${columnWidth}`,
    canScroll: canScroll && isLoaded,
  });

  // The axis cannot scroll a focused day into view, so it stays out of the tab order.
  const renderDayHeader = ({ day, height }) => (
    <DayHeader key={day} day={day} tabIndex={-1} style={[styles.dayHeader, { height }]} />
  );

  const renderStaffHeader = (index) => (
    <StaffHeader key={staff[index].id} name={staff[index].name} left={index * columnWidth} width={columnWidth} />
  );

  const renderCells = (row) =>
    mountedIndexes.map((index) => (
      <BoardCell
        key={row.columns[index].key}
        column={row.columns[index]}
        top={row.top}
        left={index * columnWidth}
        width={columnWidth}
        height={row.height}
        isWritable={isWritable}
        {...pressHandlers}
      />
    ));

  return (
    <GridFrame
      viewport={viewport}
      layout={layout}
      axis={layout.rows.map(renderDayHeader)}
      headers={mountedIndexes.map(renderStaffHeader)}
      canDrag={isWritable}
      onDrop={onDrop}
      onSwipe={onSwipe}
    >
      {mountedRows.flatMap(renderCells)}
    </GridFrame>
  );
}

const styles = StyleSheet.create({
  dayHeader: { borderBottomWidth: 1, borderBottomColor: palette.skeleton },
});
