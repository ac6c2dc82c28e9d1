import { isPlainObject, mapValues } from 'remeda';

const LONG_NAME_LENGTH = 60;
const NAME_FILLER = ' Nguyễn Hoàng Phương-Featherstonehaugh of the Riverside Gardens';
const NAME_FIELDS = ['name', 'counterparty', 'supplier'];
// The name in a campaign contact, or in a directory entry.
const PACKED_NAME = /(?<=^\[")[^"]+|(?<=^\+?\d* ).+/;
// Turns a price of 12,000 cents into ten digits of đồng.
const MONEY_FACTOR = 100_000;

/** Fields that hold an amount, or a map of amounts, in any collection. */
const MONEY_FIELDS = `accounts adjustments advances amount balance bank banked base baseRate byMethod cardPaid change
  commission commissionBase cost counted coursePaid creditValue debt debtAfter debtCleared discount drawer expected
  expenses fee income leftInDrawer listPrice manualDiscount minSpend netPrice opening paid payable prepaidPaid price
  pricePaid received refunded refundedAmount revenue stockValue subtotal takings tax terminal tip tipAmount tips total
  totalCost totalSpent unitPrice unusedValue writtenOff`.split(/\s+/);

/** Fields that hold an amount in this record, but a quantity or a percentage in others. */
function listOwnMoneyFields(collection, record) {
  if (collection === 'dayClosings') return ['difference'];
  if (collection === 'stockCounts' || collection === 'stockMoves') return ['value'];
  if (collection === 'cardMoves' && record.cardKind !== 'course') return ['delta', 'remainingAfter'];
  if (collection === 'vouchers' && record.type === 'amount') return ['value'];
  return [];
}

const lengthenName = (name) => (name + NAME_FILLER).slice(0, LONG_NAME_LENGTH).trim();

/** Returns `record` with 60-character names, and every amount multiplied alike so that the books still agree. */
export function exaggerateRecord(collection, record) {
  const moneyFields = [...MONEY_FIELDS, ...listOwnMoneyFields(collection, record)];

  function exaggerateValue(value, fieldName, isMoney = false) {
    if (Array.isArray(value)) return value.map((item) => exaggerateValue(item));
    if (fieldName === 'entries') return mapValues(value, (entry) => entry.replace(PACKED_NAME, lengthenName));
    if (isPlainObject(value)) {
      return mapValues(value, (item, key) => exaggerateValue(item, key, isMoney || moneyFields.includes(key)));
    }
    if (typeof value === 'number') return isMoney ? value * MONEY_FACTOR : value;
    return value && NAME_FIELDS.includes(fieldName) ? lengthenName(value) : value;
  }

  return exaggerateValue(record);
}
