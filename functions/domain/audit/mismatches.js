// A corrupt record can yield NaN or undefined, which a callable cannot encode.
function toFiniteOrNull(value) {
  return Number.isFinite(value) ? value : null;
}

/** Returns one mismatch when `stored` differs from `expected`, and none otherwise. */
function compareValues(figure, { stored, expected }, unit) {
  if (stored === expected) return [];
  return [{ figure, unit, stored: toFiniteOrNull(stored), expected: toFiniteOrNull(expected) }];
}

export function compareAmounts(figure, values) {
  return compareValues(figure, values, 'money');
}

export function compareCounts(figure, values) {
  return compareValues(figure, values, 'count');
}
