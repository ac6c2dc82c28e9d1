import { normalizeSearchText } from '../../../functions/domain/text.js';

const NAMES = `Linh Tran, Ana Ruiz, Eva Novak, Kit Lane, Bea Soto, Sam Cole, Yuki Mori, Tom Weber, Noor Aziz, Zoe Park,
  Max Hill, Cleo Fox, Ria Das, Lea Blum, Ben Ito, Ida Berg, Uma Rao, Ivy Chen, Đặng Thị Mẫu, Omar Haddad, Grace Okafor,
  Elena Petrova, Hugo Martín, Freya Lund, Nadia Karim, Paul Dubois, Sofia Greco, Ruth Adler, Chloé Moreau`.split(
  /,\s+/,
);

function createCustomerInput(name, index) {
  const toTwoDigits = (number) => String(number).padStart(2, '0');
  return {
    name,
    phone: `(201) 555-01${toTwoDigits(index + 10)}`,
    email: index % 6 === 5 ? null : `${normalizeSearchText(name).replaceAll(' ', '.')}@example.com`,
    birthday: `${1974 + index}-${toTwoDigits((index % 12) + 1)}-${toTwoDigits(((index + 18) % 27) + 1)}`,
    notes: index === 0 ? 'Prefers firm pressure and a quiet room. Green tea afterwards.' : '',
    marketingOptIn: index % 4 !== 3,
  };
}

async function importRecords(salon, { kind, fileName }, records) {
  const rows = records.map((fields, index) => ({ fingerprint: `demo-${kind}-${index}`, fields }));
  const { id: importId } = await salon.runCommand('startImport', { kind, fileName, rowCount: rows.length });
  await salon.runCommand('importRows', { kind, importId, rows });
}

/** Imports a card and a few customers from an earlier system. One duplicates a customer that the desk added. */
export async function runToday(salon) {
  await importRecords(salon, { kind: 'cards', fileName: 'Old cards.csv' }, [
    { kind: 'prepaid', name: 'Paper card', customerId: salon.customers[22].id, creditValue: 10_000, balance: 4500 },
  ]);
  await importRecords(salon, { kind: 'customers', fileName: 'Old client list.xlsx' }, [
    { name: 'Helen Marsh', phone: '(201) 555-0180', debt: 6500 },
    { name: 'Victor Lam', phone: '(201) 555-0181', debt: 0 },
    { name: 'Weber, Tom', phone: salon.customers.find(({ name }) => name === 'Tom Weber').phone, debt: 0 },
  ]);
}

export async function setUp(salon) {
  const saveCustomer = async (input) => ({ ...input, ...(await salon.runCommand('saveCustomer', input)) });
  salon.customers = await Promise.all(NAMES.map(createCustomerInput).map(saveCustomer));
}
