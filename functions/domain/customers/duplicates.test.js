import { unpackShard } from './directory.js';
import { findLikelyDuplicates } from './duplicates.js';

const findPairs = (entries) => findLikelyDuplicates(unpackShard({ entries }));

test('matches names regardless of word order, case and diacritics', () => {
  expect(findPairs({ a: ' Trần Linh', b: ' linh tran' })).toMatchObject([
    { id: 'a_b', hasSameName: true, hasSamePhone: false },
  ]);
});

test('does not match two customers because both lack a phone', () => {
  expect(findPairs({ a: ' Ana', b: ' Kit' })).toEqual([]);
});

test('lists pairs with the same name and phone first', () => {
  const pairs = findPairs({ a: '+11 Ana', b: '+11 Bea', c: '+22 Kit', d: '+22 Kit' });

  expect(pairs.map((pair) => pair.id)).toEqual(['c_d', 'a_b']);
});
