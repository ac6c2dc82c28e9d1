/** Intervals are `{ start, end }` with `end` excluded, so two that only touch do not overlap. */
export function isOverlapping(first, second) {
  return first.start < second.end && second.start < first.end;
}
