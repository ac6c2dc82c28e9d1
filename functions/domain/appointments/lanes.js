import { sortBy } from 'remeda';

function groupOverlapping(spans) {
  const groups = [];
  let groupEndMinute = -Infinity;
  for (const span of sortBy(spans, ({ startMinute }) => startMinute)) {
    if (span.startMinute >= groupEndMinute) groups.push([]);
    groups.at(-1).push(span);
    groupEndMinute = Math.max(groupEndMinute, span.endMinute);
  }
  return groups;
}

function assignGroupLanes(spans) {
  const lanes = [];
  for (const span of spans) {
    const freeLane = lanes.find((lane) => lane.at(-1).endMinute <= span.startMinute);
    if (freeLane) freeLane.push(span);
    else lanes.push([span]);
  }
  return spans.map((span) => ({
    ...span,
    laneIndex: lanes.findIndex((lane) => lane.includes(span)),
    laneCount: lanes.length,
  }));
}

/** Adds `laneIndex` and `laneCount` to `{ startMinute, endMinute }` spans, so that overlaps can be drawn side by side. */
export function assignLanes(spans) {
  return groupOverlapping(spans).flatMap(assignGroupLanes);
}
