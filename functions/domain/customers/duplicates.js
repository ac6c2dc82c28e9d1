import { sortBy, uniqueBy } from 'remeda';

/** Ignores word order, since some systems put the family name first. */
function getNameKey({ searchName }) {
  return searchName
    .split(/[\s,.]+/)
    .sort()
    .join(' ');
}

/** Pairs each candidate with the first one that has the same key. A null key matches nothing. */
function listPairs(candidates, getKey) {
  const firstByKey = new Map();
  const pairs = [];
  for (const candidate of candidates) {
    const key = getKey(candidate);
    if (firstByKey.has(key)) pairs.push([firstByKey.get(key), candidate]);
    else if (key !== null) firstByKey.set(key, candidate);
  }
  return pairs;
}

/** Pairs of directory entries that share a name or a phone; those that share both come first. */
export function findLikelyDuplicates(entries) {
  const candidates = entries.map((entry) => ({ entry, phone: entry.phone, nameKey: getNameKey(entry) }));
  const pairs = [
    ...listPairs(candidates, ({ nameKey, phone }) => `${nameKey} ${phone}`),
    ...listPairs(candidates, ({ phone }) => phone),
    ...listPairs(candidates, ({ nameKey }) => nameKey),
  ].map(([first, second]) => ({
    id: `${first.entry.id}_${second.entry.id}`,
    first: first.entry,
    second: second.entry,
    hasSameName: first.nameKey === second.nameKey,
    hasSamePhone: first.phone !== null && first.phone === second.phone,
  }));
  return sortBy(
    uniqueBy(pairs, (pair) => pair.id),
    [(pair) => pair.hasSamePhone, 'desc'],
    [(pair) => pair.hasSameName, 'desc'],
    (pair) => pair.first.searchName,
  );
}
