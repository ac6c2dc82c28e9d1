import { groupBy, sortBy, uniqueBy } from 'remeda';

/** Ignores word order, since some systems put the family name first. */
function getNameKey({ searchName }) {
  return searchName
    .split(/[\s,.]+/)
    .sort()
    .join(' ');
}

function listPairs(entries, getKey) {
  return Object.values(groupBy(entries, getKey)).flatMap(([first, ...others]) =>
    others.map((second) => ({ first, second })),
  );
}

/** Pairs of directory entries that share a name or a phone; those that share both come first. */
export function findLikelyDuplicates(entries) {
  const pairs = [
    ...listPairs(entries, (entry) => `${getNameKey(entry)} ${entry.phone}`),
    ...listPairs(entries, (entry) => entry.phone ?? undefined),
    ...listPairs(entries, (entry) => `${getNameKey(entry)} `),
  ].map(({ first, second }) => ({
    id: `${first.id}_${second.id}`,
    first,
    second,
    hasSameName: getNameKey(first) === getNameKey(second),
    hasSamePhone: first.phone !== null && first.phone === second.phone,
  }));
  return sortBy(
    uniqueBy(pairs, (pair) => pair.id),
    [(pair) => pair.hasSamePhone, 'desc'],
    [(pair) => pair.hasSameName, 'desc'],
  );
}
