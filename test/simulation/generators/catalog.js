import { shiftDay } from '../model/calendar.js';

const MAX_TABLE_SIZE = 6;

/** Returns an active record to edit once `table` is full, so that sales keep meeting on the same few items. */
function pickRecordToEdit(table, random) {
  const records = Object.values(table).filter((record) => record.active);
  return records.length >= MAX_TABLE_SIZE ? random.pickOne(records) : undefined;
}

export function pickProducts(state, random, minCount, maxCount) {
  const products = Object.values(state.products).filter((product) => product.active);
  return random.pickMany(products, minCount, maxCount);
}

export function generateProductFields(random) {
  return { name: random.nextName('Product'), price: random.nextAmount(), cost: random.nextAmount(0.3) };
}

function generateSettings(_state, random) {
  const tax = {
    serviceRate: random.nextPercent(),
    productRate: random.nextPercent(),
    isIncluded: random.nextBoolean(),
  };
  return {
    tax: random.nextBoolean(0.7) ? tax : null,
    commissionBase: random.pickOne(['price', 'paid']),
    acceptsTips: true,
  };
}

function generateProduct(state, random) {
  const existing = pickRecordToEdit(state.products, random);
  return { ...generateProductFields(random), ...(existing ? { id: existing.id } : { stock: random.nextInt(0, 12) }) };
}

function generateService(state, random) {
  const commissionType = random.pickOne(['percent', 'fixed']);
  return {
    id: pickRecordToEdit(state.services, random)?.id,
    name: random.nextName('Service'),
    durationMin: random.pickOne([30, 60, 90]),
    price: random.nextBoolean(0.03) ? 0 : random.nextAmount(),
    commissionType,
    commissionValue: commissionType === 'fixed' ? random.nextAmount(0.1) : random.nextPercent(),
    consumables: pickProducts(state, random, 0, 2).map(({ id }) => ({
      productId: id,
      qtyPerSession: random.nextQuantity(1),
    })),
  };
}

function generateCardTemplate(state, random) {
  const fields = {
    name: random.nextName('Card'),
    price: random.nextAmount(4),
    validDays: random.pickOne([null, 2, 30, 90]),
  };
  const existing = pickRecordToEdit(state.cardTemplates, random);
  if (existing) return { ...existing, ...fields };
  if (random.nextBoolean()) {
    return { ...fields, kind: 'prepaid', creditValue: random.nextAmount(4), gift: random.nextBoolean(0.3) };
  }
  return { ...fields, kind: 'course', serviceId: random.pickRecord(state.services).id, sessions: random.nextInt(1, 7) };
}

function generateVoucher(state, random) {
  const type = random.pickOne(['percent', 'amount']);
  const startsAt = shiftDay(state.today, random.nextInt(-3, 1));
  return {
    code: random.nextName('CODE'),
    type,
    value: type === 'amount' ? random.nextAmount() : random.pickOne([10, 12.5, 35, 100]),
    startsAt,
    endsAt: shiftDay(startsAt, random.pickOne([4, 30, 90])),
    maxUses: random.pickOne([null, 1, 3, 10]),
    minSpend: random.nextBoolean(0.3) ? random.nextAmount(2) : 0,
  };
}

export const CATALOG_GENERATORS = [
  { name: 'saveBusiness', weight: 1, generate: generateSettings },
  { name: 'saveProduct', weight: 1, generate: generateProduct },
  { name: 'saveService', weight: 1, generate: generateService },
  { name: 'saveCardTemplate', weight: 1, generate: generateCardTemplate },
  { name: 'saveVoucher', weight: 1.5, generate: generateVoucher },
];
