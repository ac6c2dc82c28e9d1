import { buildRecordTable } from './recordTable.js';

test.each([
  ['createdAt', 0, '1970-01-01T00:00:00.000Z'],
  ['cleanupEnd', 0, '1970-01-01T00:00:00.000Z'],
  ['expiresAt', '2027-03-31', '2027-03-31'],
  ['lowStockAt', 5, 5],
])('writes %s=%j as %j', (fieldName, value, expectedCell) => {
  const [, row] = buildRecordTable([{ id: 'record-1', [fieldName]: value }]);

  expect(row).toEqual(['record-1', expectedCell]);
});
