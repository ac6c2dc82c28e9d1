import { describeChange } from './reportText';

test.each([
  [-100, 'Down 100% from $270.00'],
  [-701, 'Was $270.00'],
])('describes a change of %i percent as "%s"', (percentChange, expected) => {
  expect(describeChange(percentChange, '$270.00')).toBe(expected);
});
