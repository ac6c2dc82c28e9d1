import fc from 'fast-check';
import { extendStroke, isSignaturePath, startStroke } from './signature.js';

test('scales pad coordinates to the stored size', () => {
  expect(extendStroke(startStroke('', { x: 10, y: 20 }, 300), { x: 150, y: 70 }, 300)).toBe('M20 40L300 140');
});

test('any stroke is a valid path, even when it leaves the pad', () => {
  const coordinate = fc.double({ min: -2000, max: 2000, noNaN: true });
  const point = fc.record({ x: coordinate, y: coordinate });
  const property = fc.property(point, point, fc.integer({ min: 200, max: 1200 }), (start, end, padWidth) => {
    expect(isSignaturePath(extendStroke(startStroke('', start, padWidth), end, padWidth))).toBe(true);
  });

  fc.assert(property, { seed: 3 });
});

test.each(['', 'M10 10', 'M10 10M20 20', 'M10 10L20 20"/><text>'])('rejects the path %j', (path) => {
  expect(isSignaturePath(path)).toBe(false);
});
