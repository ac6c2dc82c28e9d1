import { chunk, clamp, sumBy } from 'remeda';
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

/** Lists `{ day, columns, top, height }`. A row fits its fullest cell, plus one free tile for booking. */
function listRows(columnsByDay, columnWidth) {
  const rows = [];
  let top = 0;
  for (const columns of columnsByDay) {
    const freeTile = getTileFrame(Math.max(...columns.map(({ blocks }) => blocks.length)), columnWidth);
    const height = Math.max(MIN_ROW_HEIGHT, freeTile.top + freeTile.height + TILE_GAP);
    rows.push({ day: columns[0].day, columns, top, height });
    top += height;
  }
  return rows;
}

/** The `layout` of a GridFrame, plus its `rows`: one for each day, with a cell for each of `staffCount` people. */
export function createBoardLayout(columns, { staffCount, columnWidth }) {
  const rows = listRows(chunk(columns, staffCount), columnWidth);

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
