import { getMinuteOfDay } from '@bluebell/functions/domain/time/zonedTime';
import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { ScrollView as GestureScrollView } from 'react-native-gesture-handler';
import { CARD_SURFACE } from '../../../../components/Card';
import { SPACE } from '../../../../constants/layout';
import useIsScreenVisible from '../../../../hooks/useIsScreenVisible';
import useNow from '../../../../hooks/useNow';
import useSalon from '../../../../hooks/useSalon';
import useWriteBlockReason from '../../../../hooks/useWriteBlockReason';
import ColumnHeaders from './ColumnHeaders';
import { getColumnWidth, getOffsetY, GRID_TOP_PADDING } from './geometry';
import GridColumn from './GridColumn';
import GridGestures from './GridGestures';
import TimeAxis from './TimeAxis';
import useGridViewport, { WINDOW_STEP } from './useGridViewport';
import useScrollTarget from './useScrollTarget';

const OVERSCAN_WIDTH = 3 * WINDOW_STEP;
const MINUTES_ABOVE_FOCUS = 120;

/** Only the columns near the viewport are mounted, so that thirty of them scroll smoothly. */
function listMountedColumns(columns, columnWidth, { windowX, width }) {
  // No scroll event arrives when the columns stop overflowing, so `windowX` can lie beyond them.
  const visibleX = Math.min(windowX, columns.length * columnWidth - width);
  return columns
    .map((column, index) => ({ column, left: index * columnWidth }))
    .filter(({ left }) => left + columnWidth > visibleX - OVERSCAN_WIDTH && left < visibleX + width + OVERSCAN_WIDTH);
}

export default function TimeGrid({
  columns,
  minuteRange,
  focusedColumnIndex,
  focusedMinute,
  onDrop,
  onSwipe,
  ...pressHandlers
}) {
  const { business, today } = useSalon();
  const isVisible = useIsScreenVisible();
  const isWritable = useWriteBlockReason() === null;
  const nowMinute = getMinuteOfDay(useNow(), business.timezone);
  const viewport = useGridViewport();
  const { horizontalRef, verticalRef, scrollY, handleLayout, handleHorizontalScroll, handleVerticalScroll } = viewport;

  const isWeek = columns[0].day !== columns.at(-1).day;
  const isGroupedByDay = isWeek && columns[0].member !== columns[1].member;
  const columnWidth = getColumnWidth({ columnCount: columns.length, isWeek, viewportWidth: viewport.width });
  const { startMinute, endMinute } = minuteRange;
  const scale = useMemo(() => ({ startMinute, endMinute, columnWidth }), [columnWidth, endMinute, startMinute]);
  const mountedColumns = listMountedColumns(columns, columnWidth, viewport);

  const canScroll = isVisible && viewport.height > 0;
  useScrollTarget(horizontalRef, { x: focusedColumnIndex * columnWidth, canScroll });
  const topMinute = Math.floor((focusedMinute - MINUTES_ABOVE_FOCUS) / 60) * 60;
  useScrollTarget(verticalRef, { y: getOffsetY(scale, topMinute) - GRID_TOP_PADDING, canScroll });

  return (
    <View style={styles.card}>
      <TimeAxis scale={scale} scrollY={scrollY} />
      <GestureScrollView
        ref={horizontalRef}
        horizontal
        bounces={false}
        scrollEventThrottle={16}
        onLayout={handleLayout}
        onScroll={handleHorizontalScroll}
        style={styles.fill}
      >
        <View style={{ width: columns.length * columnWidth }}>
          <ColumnHeaders columns={columns} mountedColumns={mountedColumns} columnWidth={columnWidth} />
          <Animated.ScrollView
            ref={verticalRef}
            showsVerticalScrollIndicator={false}
            scrollEventThrottle={1}
            onScroll={handleVerticalScroll}
            style={styles.fill}
          >
            <GridGestures
              grid={{ columns, scale }}
              viewport={viewport}
              canDrag={isWritable}
              onDrop={onDrop}
              onSwipe={onSwipe}
            >
              {mountedColumns.map(({ column, left }) => (
                <GridColumn
                  key={column.key}
                  column={column}
                  left={left}
                  scale={scale}
                  isWeek={isWeek}
                  hasDayRule={isGroupedByDay && column.member === columns[0].member}
                  isWritable={isWritable}
                  nowMinute={column.day === today ? nowMinute : null}
                  {...pressHandlers}
                />
              ))}
            </GridGestures>
          </Animated.ScrollView>
        </View>
      </GestureScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_SURFACE, flex: 1, flexDirection: 'row', marginBottom: SPACE.sm, overflow: 'hidden' },
  fill: { flex: 1 },
});
