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
    birthday: `${1970 + index}-${toTwoDigits((index % 12) + 1)}-${toTwoDigits((index % 27) + 1)}`,
    notes: index === 0 ? 'Prefers firm pressure and a quiet room. Green tea afterwards.' : '',
    marketingOptIn: index % 4 !== 3,
  };
}

export async function setUp(salon) {
  const saveCustomer = async (input) => ({ ...input, ...(await salon.runCommand('saveCustomer', input)) });
  salon.customers = await Promise.all(NAMES.map(createCustomerInput).map(saveCustomer));
}
