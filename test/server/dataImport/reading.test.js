import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/universal';
import { parseFile } from '../../../functions/dataImport/parseFile.js';
import { MAX_FILE_BYTES, MAX_UNPACKED_BYTES } from '../../../functions/domain/dataImport/limits.js';
import { readTable } from '../../../functions/domain/dataImport/readTable.js';
import { getSamplePath, US_BUSINESS } from '../../support/importBuilders.js';

const SAMPLES = [
  {
    fileName: 'customers-split-names.csv',
    kind: 'customers',
    expectedFields: [
      {
        name: 'Mia Ortega',
        phone: '+12025550141',
        email: 'mia@example.com',
        birthday: '1987-06-02',
        marketingOptIn: true,
        notes: 'Warm room,\nno music',
      },
      { name: "Sean O'Hara", phone: '+12025550142', marketingOptIn: false },
      { name: 'Pat Quinn', email: null, marketingOptIn: false, notes: '=SUM(B2)' },
    ],
    expectedProblems: [{ row: 4, field: 'email', isSkipped: false }],
  },
  {
    fileName: 'customers-report.csv',
    kind: 'customers',
    business: { country: 'DE', currency: 'EUR' },
    expectedFields: [
      { name: 'Günter Probst', phone: '+4915177654321', debt: 248_075 },
      { name: 'Renée Größe', birthday: '1995-02-06', debt: 0 },
    ],
  },
  {
    fileName: 'customers-vietnamese.txt',
    kind: 'customers',
    business: { country: 'VN', currency: 'VND' },
    expectedFields: [
      { name: 'Trần Thị Hồng', phone: '+84987654321', birthday: '1996-02-29', gender: 'female', debt: 750_000 },
      { name: 'Lê Văn Đức', birthday: '1982-12-04', debt: 0 },
    ],
  },
  {
    fileName: 'services.csv',
    kind: 'services',
    expectedFields: [
      { price: 11_000, durationMin: 75 },
      { price: 2500, durationMin: 20 },
      { name: 'Laser, full back', price: 148_050, durationMin: 50 },
    ],
  },
  {
    fileName: 'products.csv',
    kind: 'products',
    expectedFields: [{ name: 'Rose toner', sku: '00731', stock: 12, stockValue: 10_020, lowStockAt: 3 }],
    expectedProblems: [{ row: 3, field: 'price', isSkipped: true }],
  },
  {
    fileName: 'cards.csv',
    kind: 'cards',
    expectedFields: [
      { kind: 'course', sessionsLeft: 5, expiresAt: '2098-04-30' },
      { balance: 14_000, expiresAt: null },
      { balance: 6000 },
    ],
  },
];

async function readContent(
  content,
  { fileName = 'file.csv', kind = 'customers', business = US_BUSINESS, ...options } = {},
) {
  const table = await parseFile({ fileName, bytes: Buffer.from(content), kind });
  const reading = readTable(table, { kind, business, today: '2027-03-01', ...options });
  return { ...reading, fields: reading.rows.map((row) => row.fields) };
}

const readSampleBytes = (fileName) => readFileSync(getSamplePath(fileName));

async function toWorkbook(table) {
  const blob = await writeWorkbook(table, { dateFormat: 'dd/mm/yyyy' }).toBlob();
  return blob.arrayBuffer();
}

const SAVE_BY_FILE_NAME = {
  'semicolons.csv': (table) => Papa.unparse(table, { delimiter: ';' }),
  'tabs-utf16.txt': (table) => iconv.encode(Papa.unparse(table, { delimiter: '\t' }), 'utf-16'),
  'all-quoted.csv': (table) => Papa.unparse(table, { quotes: true }),
  'title-and-blank-rows.csv': (table) =>
    `Export, as of today\r\n\r\n${Papa.unparse(table.flatMap((cells) => [cells, []]))}`,
  'workbook.xlsx': toWorkbook,
};

describe.each(SAMPLES)('$fileName', ({ expectedFields, expectedProblems = [], ...sample }) => {
  test('gives the expected rows and problems', async () => {
    expect(await readContent(readSampleBytes(sample.fileName), sample)).toMatchObject({
      fields: expectedFields,
      problems: expectedProblems,
    });
  });

  test.each(Object.entries(SAVE_BY_FILE_NAME))('gives the same rows when saved as %s', async (fileName, saveTable) => {
    const content = await saveTable(await parseFile({ ...sample, bytes: readSampleBytes(sample.fileName) }));

    expect((await readContent(content, { ...sample, fileName })).fields).toMatchObject(expectedFields);
  });
});

test('a column’s example is its first filled cell', async () => {
  const { examples } = await readContent('Name,Town,Fax\nMia Ortega,,\nSean Hara,Cork,');

  expect(examples).toEqual(['Mia Ortega', 'Cork', '']);
});

test('reads UTF-8 with a single accent among English notes', async () => {
  const note = 'She is allergic to the oil that is in the cream and wants to be seen in the morning';

  const { fields } = await readContent(`Name,Notes\nJosé Ruiz,${note}\nAnn Stone,${note}`);

  expect(fields[0].name).toBe('José Ruiz');
});

test('reads UTF-8 whose first accent is in the last of 10,000 rows', async () => {
  const rows = Array.from({ length: 10_000 }, (_, index) => `Ann Stone,ann${index}@example.com`);

  const { fields } = await readContent(['Name,Email', ...rows, 'Zoë Ruiz,zoe@example.com'].join('\n'));

  expect(fields.at(-1).name).toBe('Zoë Ruiz');
});

test.each([
  ['windows-1252', ['Renée Müller', 'João Conceição']],
  ['windows-1251', ['Анна Иванова', 'Мария Петрова']],
  ['windows-1254', ['Ayşe Yılmaz', 'Gülşen Doğan', 'Barış Çelik', 'Işıl Aydın', 'Çağla Yıldırım']],
  ['windows-874', ['สมชาย ใจดี', 'มาลี รักไทย']],
])('reads names saved as %s', async (encoding, names) => {
  const { fields } = await readContent(iconv.encode(['Name', ...names].join('\r\n'), encoding));

  expect(fields.map(({ name }) => name)).toEqual(names);
});

test.each([
  ['the last column', 'Debt,Name\n40.00,Mia Ortega\n40.00,Total'],
  ['the phone column', 'Phone,Name,Debt\n2025550141,Mia Ortega,40.00\nTotal,,40.00'],
])('skips a total row whose label is in %s', async (_position, content) => {
  expect(await readContent(content)).toMatchObject({ fields: [{ name: 'Mia Ortega' }], problems: [] });
});

describe('ambiguous files', () => {
  const unclearDates = readSampleBytes('customers-unclear-dates.csv');

  test('dates that read both ways give a question and no rows', async () => {
    expect(await readContent(unclearDates)).toMatchObject({
      questions: [{ name: 'dateOrder', example: '02/07/1993' }],
      rows: [],
    });
  });

  test.each([
    ['dayFirst', '1993-07-02'],
    ['monthFirst', '1993-02-07'],
  ])('the answer %s gives %s', async (dateOrder, expectedBirthday) => {
    const { fields } = await readContent(unclearDates, { answers: { dateOrder } });

    expect(fields[0].birthday).toBe(expectedBirthday);
  });

  test('a quantity of 1,250 gives a question when no other number shows the decimal mark', async () => {
    expect(await readContent('Name;Stock\nOil;1,250', { kind: 'products' })).toMatchObject({
      questions: [{ name: 'decimalMark' }],
      rows: [],
    });
  });

  test('a quantity of 1,250 beside a price of 9.50 is in the thousands', async () => {
    expect(await readContent('Name;Stock;Price\nOil;1,250;9.50', { kind: 'products' })).toMatchObject({
      fields: [{ stock: 1250 }],
    });
  });
});

describe('layout', () => {
  test('a workbook’s own dates and numbers are read by value', async () => {
    const workbook = await toWorkbook([
      ['Name', 'Phone', 'Birthday', 'Debt'],
      ['Iris', 2025550144, new Date(Date.UTC(1993, 6, 2)), 1.005 * 100],
    ]);

    expect(await readContent(workbook, { fileName: 'file.xlsx' })).toMatchObject({
      fields: [{ phone: '+12025550144', birthday: '1993-07-02', debt: 10_050 }],
    });
  });

  test('an unknown header is reported as a missing column', async () => {
    expect(await readContent('Who,Phone\nIris,2025550144')).toMatchObject({ missingLabels: ['Name'], rows: [] });
  });

  test('chosen columns replace the matched ones', async () => {
    expect(await readContent('Who,Phone\nIris,2025550144', { columns: ['name', null] })).toMatchObject({
      fields: [{ name: 'Iris', phone: null }],
    });
  });

  test('a row with more cells than the header is skipped', async () => {
    expect(await readContent('Name,Debt\nIris,1,250')).toMatchObject({
      rows: [],
      problems: [{ row: 2, isSkipped: true }],
    });
  });

  test('a ruled line is not a customer', async () => {
    expect((await readContent('Name,Phone\n=====,=====\nIris,2025550144')).fields).toMatchObject([{ name: 'Iris' }]);
  });

  test('two columns of notes are joined', async () => {
    expect((await readContent('Name,Memo,Comments\nIris,Tea,Quiet room')).fields).toMatchObject([
      { notes: 'Tea\nQuiet room' },
    ]);
  });

  test('a note under the table is not a customer', async () => {
    expect((await readContent('Name,Phone\nIris,2025550144\n\nPrinted by reception')).fields).toMatchObject([
      { name: 'Iris' },
    ]);
  });
});

test.each([
  ['import_file_empty', 'file.csv', () => '\n\n'],
  ['import_unclosed_quote', 'file.csv', () => 'Name,Notes\nIris,"unclosed\nOwen,fine'],
  ['import_file_unreadable', 'file.xlsx', () => 'not a workbook'],
  ['import_file_too_large', 'file.csv', () => Buffer.alloc(MAX_FILE_BYTES + 1, 'a')],
  ['import_too_many_rows', 'file.csv', () => `Name${'\nIris'.repeat(50_001)}`],
  [
    'import_workbook_too_large',
    'file.xlsx',
    () => zipSync({ 'xl/workbook.xml': strToU8(' '.repeat(MAX_UNPACKED_BYTES + 1)) }, { level: 1 }),
  ],
])('refuses with %s', async (reason, fileName, createContent) => {
  await expect(readContent(createContent(), { fileName })).rejects.toMatchObject({ reason });
});
