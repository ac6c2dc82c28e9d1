import { packEntry, searchDirectory, unpackShard } from './directory.js';

const entries = unpackShard({
  entries: {
    mau: packEntry({ name: 'Đặng Thị Mẫu', phone: '+84912345678' }),
    ana: packEntry({ name: 'Ana Ruiz', phone: '+12015550123' }),
    kit: packEntry({ name: 'Kit Lane', phone: null }),
  },
});

const searchIds = (searchText) => searchDirectory(entries, searchText).map((entry) => entry.id);

test.each(['dang', 'ĐẶNG', 'Đặng'.normalize('NFD'), 'mau dang'])('finds a name by "%s"', (searchText) => {
  expect(searchIds(searchText)).toEqual(['mau']);
});

test.each(['0912345678', '0912 345 678', '+84 912-345-678', '0084912', '5678'])(
  'finds a phone by "%s"',
  (searchText) => {
    expect(searchIds(searchText)).toEqual(['mau']);
  },
);

test('lists everyone for a blank search', () => {
  expect(searchIds(' ')).toEqual(['mau', 'ana', 'kit']);
});

test('unpacks a customer who has no phone', () => {
  expect(entries[2]).toMatchObject({ name: 'Kit Lane', phone: null });
});

test('returns only the first matches up to the limit', () => {
  expect(searchDirectory(entries, '', 2)).toEqual(entries.slice(0, 2));
});
