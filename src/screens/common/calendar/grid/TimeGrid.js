import { getMinuteOfDay } from '@bluebell/functions/domain/time/zonedTime';
import { useMemo, useState } from 'react';
import useNow from '../../../../hooks/useNow';
import useSalon from '../../../../hooks/useSalon';
import useWriteBlockReason from '../../../../hooks/useWriteBlockReason';
import { findColumnIndex, getMinuteRange } from './columns';
import DayHeader from './DayHeader';
import { createTimeLayout, getColumnWidth, getOffsetY, GRID_TOP_PADDING } from './geometry';
import GridColumn from './GridColumn';
import GridFrame from './GridFrame';
import StaffHeader from './StaffHeader';
import TimeAxis from './TimeAxis';
import useGridViewport from './useGridViewport';
import useScrollTarget from './useScrollTarget';

const MINUTES_ABOVE_FOCUS = 120;

/** Appointments by the hour: one day with a column per person, or one person's week with a column per day. */
export default function TimeGrid({ columns, focus, onDrop, onSwipe, ...pressHandlers }) {
  const { business, today } = useSalon();
  const isWritable = useWriteBlockReason() === null;
  const now = useNow();
  const [openedAt] = useState(now);
  const viewport = useGridViewport();

  const isWeek = columns[0].day !== columns.at(-1).day;
  const columnWidth = getColumnWidth(isWeek ? 'week' : 'day', columns.length, viewport.width);
  const { startMinute, endMinute } = getMinuteRange(business, columns);
  const scale = useMemo(() => ({ startMinute, endMinute, columnWidth }), [columnWidth, endMinute, startMinute]);
  const mountedIndexes = viewport.listMountedColumnIndexes(columns.length, columnWidth);
  const nowMinute = getMinuteOfDay(now, business.timezone);

  const { horizontalRef, verticalRef, canScroll } = viewport;
  const focusedMinute = getMinuteOfDay(focus.start ?? openedAt, business.timezone);
  const topMinute = Math.floor((focusedMinute - MINUTES_ABOVE_FOCUS) / 60) * 60;
  useScrollTarget(horizontalRef, { x: findColumnIndex(columns, focus) * columnWidth, canScroll });
  useScrollTarget(verticalRef, { y: getOffsetY(scale, topMinute) - GRID_TOP_PADDING, canScroll });

  const renderDayHeader = ({ key, day }) => <DayHeader key={key} day={day} style={{ width: columnWidth }} />;

  function renderStaffHeader(index) {
    const { key, member } = columns[index];
    return <StaffHeader key={key} name={member.name} left={index * columnWidth} width={columnWidth} />;
  }

  return (
    <GridFrame
      viewport={viewport}
      layout={createTimeLayout(columns, scale)}
      axis={<TimeAxis scale={scale} />}
      headers={isWeek ? columns.map(renderDayHeader) : mountedIndexes.map(renderStaffHeader)}
      canDrag={isWritable}
      onDrop={onDrop}
      onSwipe={onSwipe}
    >
      {mountedIndexes.map((index) => (
        <GridColumn
          key={columns[index].key}
          column={columns[index]}
          left={index * columnWidth}
          scale={scale}
          isWeek={isWeek}
          isWritable={isWritable}
          nowMinute={columns[index].day === today ? nowMinute : null}
          {...pressHandlers}
        />
      ))}
    </GridFrame>
  );
}
