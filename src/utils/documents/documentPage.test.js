import { createDocument } from './documentPage';

const PAGE = { business: { name: 'Lotus Spa', address: '', phone: '', country: 'VN' }, title: 'Chart', body: '' };

test('an A4 page has a footer with its title and subject', () => {
  expect(createDocument({ ...PAGE, subject: 'Đặng Thị Mầu' }).html).toContain("content: 'Chart · Đặng Thị Mầu';");
});

test('a subject is escaped as a CSS string', () => {
  expect(createDocument({ ...PAGE, subject: "O'Neil & </style>" }).html).toContain(
    String.raw`content: 'Chart · O\27 Neil \26  \3c /style\3e ';`,
  );
});

test('a receipt roll has no footer', () => {
  expect(createDocument({ ...PAGE, paper: '58mm' }).html).not.toContain('counter(page)');
});
