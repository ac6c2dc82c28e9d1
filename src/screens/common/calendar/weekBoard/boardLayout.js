import { chunk, clamp, sum, sumBy } from 'remeda';
import { TOUCH_TARGET } from '../../../../constants/layout';
import { isPointInFrame } from '../grid/geometry';

const TILE_HEIGHT = TOUCH_TARGET;
const TILE_GAP = 4;
const MIN_LANE_WIDTH = 108;
const MIN_ROW_HEIGHT = 56;

function countLanes(columnWidth) {
  return Math.max(1, Math.floor(columnWidth / MIN_LANE_WIDTH));
}

/** The position of a cell's tile number `tileIndex`. Tiles fill a cell in reading order. */
export function getTileFrame(tileIndex, columnWidth) {
  const laneCount = countLanes(columnWidth);
  const laneWidth = (columnWidth - TILE_GAP) / laneCount;
  return {
    top: TILE_GAP + Math.floor(tileIndex / laneCount) * (TILE_HEIGHT + TILE_GAP),
    left: TILE_GAP + (tileIndex % laneCount) * laneWidth,
    width: laneWidth - TILE_GAP,
    height: TILE_HEIGHT,
  };
}

/** The tile after a cell's appointments. With a `freeTimeText` it takes a whole line. */
export function getFreeTileFrame({ blocks, freeTimeText }, columnWidth) {
  if (!freeTimeText) return getTileFrame(blocks.length, columnWidth);
  const laneCount = countLanes(columnWidth);
  const nextLineIndex = Math.ceil(blocks.length / laneCount) * laneCount;
  return { ...getTileFrame(nextLineIndex, columnWidth), width: columnWidth - 2 * TILE_GAP };
}

/** A row fits its fullest cell, plus one free tile for booking. */
function getContentHeight(columns, columnWidth) {
  const freeTileTop = Math.max(...columns.map((column) => getFreeTileFrame(column, columnWidth).top));
  return Math.max(MIN_ROW_HEIGHT, freeTileTop + TILE_HEIGHT + TILE_GAP);
}

/**
 * Lists `{ day, columns, top, height }`. The last row is taller by `bottomInset`, and the rows share whatever their
 * content leaves of `minHeight`.
 */
function listRows(columnsByDay, { columnWidth, minHeight, bottomInset }) {
  const contentHeights = columnsByDay.map(
    (columns) => getContentHeight(columns, columnWidth) + (columns === columnsByDay.at(-1) ? bottomInset : 0),
  );
  const spareHeight = Math.max(0, minHeight - sum(contentHeights));
  const heights = contentHeights.map((height) => height + spareHeight / contentHeights.length);
  return columnsByDay.map((columns, index) => ({
    day: columns[0].day,
    columns,
    top: sum(heights.slice(0, index)),
    height: heights[index],
  }));
}

/** The `layout` of a GridFrame, plus its `rows`: one for each day, with a cell for each of `staffCount` people. */
export function createBoardLayout(columns, { staffCount, columnWidth, minHeight, bottomInset = 0 }) {
  const rows = listRows(chunk(columns, staffCount), { columnWidth, minHeight, bottomInset });

  function findCell({ x, y }) {
    const row = rows.find(({ top, height }) => y < top + height) ?? rows.at(-1);
    const staffIndex = clamp(Math.floor(x / columnWidth), { min: 0, max: staffCount - 1 });
    return { column: row.columns[staffIndex], top: row.top, left: staffIndex * columnWidth };
  }

  function getFrameOnBoard(cell, tileIndex) {
    const frame = getTileFrame(tileIndex, columnWidth);
    return { ...frame, top: cell.top + frame.top, left: cell.left + frame.left };
  }

  function hitTest(point) {
    const cell = findCell(point);
    const block = cell.column.blocks.find((_block, index) => isPointInFrame(point, getFrameOnBoard(cell, index)));
    return { column: cell.column, block };
  }

  /** A dragged appointment keeps its time of day. */
  function getDropTarget({ block, point }) {
    const cell = findCell(point);
    const { blocks } = cell.column;
    const ownIndex = blocks.findIndex(({ appointment }) => appointment.id === block.appointment.id);
    const frame = getFrameOnBoard(cell, ownIndex >= 0 ? ownIndex : blocks.length);
    return { column: cell.column, startMinute: block.startMinute, frame };
  }

  const height = sumBy(rows, (row) => row.height);
  return { rows, width: staffCount * columnWidth, height, hitTest, getDropTarget };
}
