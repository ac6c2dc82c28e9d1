// Converts between minutes and points. A `scale` is `{ startMinute, endMinute, columnWidth }`.
import { SLOT_MINUTES } from '@bluebell/functions/domain/availability/startTimes';
import { clamp } from 'remeda';

export const AXIS_WIDTH = 44;
export const COLUMN_HEADER_HEIGHT = 54;
export const GRID_TOP_PADDING = 10;
const POINTS_PER_MINUTE = 1.6;
const BLOCK_INSET = 2;

const MIN_COLUMN_WIDTHS = { day: 76, week: 56, board: 100 };
const SCROLLING_COLUMN_WIDTH = 112;

/** Columns share the viewport while each gets the minimum for `gridKind`; otherwise they scroll. */
export function getColumnWidth(gridKind, columnCount, viewportWidth) {
  const sharedWidth = viewportWidth / columnCount;
  return sharedWidth >= MIN_COLUMN_WIDTHS[gridKind] ? sharedWidth : SCROLLING_COLUMN_WIDTH;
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

export function isPointInFrame({ x, y }, { top, left, width, height }) {
  return y >= top && y <= top + height && x >= left && x <= left + width;
}

/** A sideways drag keeps the exact time; any other snaps to a slot. */
function getDraggedStartMinute(scale, block, distanceY) {
  const draggedMinutes = distanceY / POINTS_PER_MINUTE;
  if (Math.abs(draggedMinutes) < SLOT_MINUTES / 2) return block.startMinute;
  const snappedMinute = Math.round((block.startMinute + draggedMinutes) / SLOT_MINUTES) * SLOT_MINUTES;
  return clamp(snappedMinute, { min: scale.startMinute, max: scale.endMinute - SLOT_MINUTES });
}

/** The `layout` of a GridFrame whose `columns` stand side by side on one time `scale`. */
export function createTimeLayout(columns, scale) {
  const getColumnIndex = ({ x }) => clamp(Math.floor(x / scale.columnWidth), { min: 0, max: columns.length - 1 });

  function getFrameOnGrid(columnIndex, block) {
    const frame = getBlockFrame(scale, block);
    return { ...frame, left: columnIndex * scale.columnWidth + frame.left };
  }

  function hitTest(point) {
    const columnIndex = getColumnIndex(point);
    const column = columns[columnIndex];
    return { column, block: column.blocks.find((block) => isPointInFrame(point, getFrameOnGrid(columnIndex, block))) };
  }

  function getDropTarget({ block, origin, point }) {
    const columnIndex = getColumnIndex(point);
    const startMinute = getDraggedStartMinute(scale, block, point.y - origin.y);
    const endMinute = startMinute + block.endMinute - block.startMinute;
    const frame = getFrameOnGrid(columnIndex, { startMinute, endMinute, laneIndex: 0, laneCount: 1 });
    return { column: columns[columnIndex], startMinute, frame };
  }

  const height = getOffsetY(scale, scale.endMinute);
  return { width: columns.length * scale.columnWidth, height, hitTest, getDropTarget };
}
