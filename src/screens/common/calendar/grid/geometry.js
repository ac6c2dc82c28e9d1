// Converts between minutes and points. A `scale` is `{ startMinute, endMinute, columnWidth }`.
import { SLOT_MINUTES } from '@bluebell/functions/domain/availability/startTimes';
import { clamp } from 'remeda';

export const TIME_AXIS_WIDTH = 44;
export const COLUMN_HEADER_HEIGHT = 54;
export const GRID_TOP_PADDING = 10;
const POINTS_PER_MINUTE = 1.6;
const BLOCK_INSET = 2;

/** Columns share the viewport while each gets `min` points; otherwise they are `scrolling` points wide. */
const COLUMN_WIDTHS = { day: { min: 76, scrolling: 112 }, week: { min: 32, scrolling: 64 } };

export function getColumnWidth({ columnCount, isWeek, viewportWidth }) {
  const { min, scrolling } = COLUMN_WIDTHS[isWeek ? 'week' : 'day'];
  return viewportWidth / columnCount >= min ? viewportWidth / columnCount : scrolling;
}

export function getOffsetY(scale, minute) {
  const visibleMinute = clamp(minute, { min: scale.startMinute, max: scale.endMinute });
  return GRID_TOP_PADDING + (visibleMinute - scale.startMinute) * POINTS_PER_MINUTE;
}

export function getSpanFrame(scale, { startMinute, endMinute }) {
  const top = getOffsetY(scale, startMinute);
  return { top, height: getOffsetY(scale, endMinute) - top };
}

/** The block's position within its column. */
export function getBlockFrame(scale, block) {
  const { top, height } = getSpanFrame(scale, block);
  const laneWidth = (scale.columnWidth - BLOCK_INSET) / block.laneCount;
  return {
    top: top + BLOCK_INSET / 2,
    height: height - BLOCK_INSET,
    left: BLOCK_INSET + block.laneIndex * laneWidth,
    width: laneWidth - BLOCK_INSET,
  };
}

function getColumnIndexAt({ columns, scale }, x) {
  return clamp(Math.floor(x / scale.columnWidth), { min: 0, max: columns.length - 1 });
}

/** Returns `{ column, block }` at a point of the grid. `block` is undefined over an empty slot. */
export function hitTestGrid({ columns, scale }, { x, y }) {
  const columnIndex = getColumnIndexAt({ columns, scale }, x);
  const columnX = x - columnIndex * scale.columnWidth;
  const block = columns[columnIndex].blocks.find((candidate) => {
    const { top, height, left, width } = getBlockFrame(scale, candidate);
    return y >= top && y <= top + height && columnX >= left && columnX <= left + width;
  });
  return { column: columns[columnIndex], block };
}

/** Where `block` lands when it is dragged from `origin` to `point`. A sideways drag keeps its exact time. */
export function getDropTarget({ columns, scale }, { block, origin, point }) {
  const columnIndex = getColumnIndexAt({ columns, scale }, point.x);
  const draggedMinutes = (point.y - origin.y) / POINTS_PER_MINUTE;
  const snappedMinute = Math.round((block.startMinute + draggedMinutes) / SLOT_MINUTES) * SLOT_MINUTES;
  const startMinute =
    Math.abs(draggedMinutes) < SLOT_MINUTES / 2
      ? block.startMinute
      : clamp(snappedMinute, { min: scale.startMinute, max: scale.endMinute - SLOT_MINUTES });
  return { column: columns[columnIndex], columnIndex, startMinute };
}
