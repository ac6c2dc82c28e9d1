import fc from 'fast-check';
import { assignLanes } from './lanes.js';

test('only overlapping spans share their width', () => {
  const spans = [
    { startMinute: 600, endMinute: 660 },
    { startMinute: 630, endMinute: 690 },
    { startMinute: 690, endMinute: 720 },
  ];

  expect(assignLanes(spans)).toMatchObject([
    { laneIndex: 0, laneCount: 2 },
    { laneIndex: 1, laneCount: 2 },
    { laneIndex: 0, laneCount: 1 },
  ]);
});

test('two overlapping spans never cover each other', () => {
  const spanArbitrary = fc
    .tuple(fc.nat(1400), fc.integer({ min: 1, max: 240 }))
    .map(([startMinute, length]) => ({ startMinute, endMinute: startMinute + length }));

  fc.assert(
    fc.property(fc.array(spanArbitrary), (spans) => {
      const results = assignLanes(spans);
      const overlappingPairs = results
        .flatMap((first, index) => results.slice(index + 1).map((second) => [first, second]))
        .filter(([first, second]) => first.startMinute < second.endMinute && second.startMinute < first.endMinute);

      return overlappingPairs.every(
        ([first, second]) => first.laneIndex !== second.laneIndex && first.laneCount === second.laneCount,
      );
    }),
    { seed: 2027 },
  );
});
