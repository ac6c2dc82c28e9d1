import { addDays } from '../../../functions/domain/time/days.js';
import { saveRecords } from '../saveRecords.js';

const CONSENT_TEXT =
  'The treatment, its likely results and its risks (redness, swelling and changes in pigment) were explained to me. I have told the doctor about my health and medicines, and I agree to be treated.';

function listServices({ massageOil, clayMask, coolingGel }) {
  const createRecipe = (product, qtyPerSession) => [{ productId: product.id, qtyPerSession }];
  const common = { commissionType: 'percent', commissionValue: 10, durationMin: 60 };
  const massage = { ...common, category: 'Massage', consumables: createRecipe(massageOil, 30) };
  const facial = { ...common, category: 'Facials', consumables: createRecipe(clayMask, 15) };
  const clinical = {
    ...common,
    category: 'Clinic',
    isClinical: true,
    consentText: CONSENT_TEXT,
    consumables: createRecipe(coolingGel, 20),
  };
  return {
    hotStone: { ...massage, name: 'Hot stone massage', durationMin: 90, price: 12_000 },
    deepTissue: { ...massage, name: 'Deep tissue', price: 9500 },
    swedish: { ...massage, name: 'Swedish massage', price: 8500 },
    expressFacial: { ...facial, name: 'Express facial', durationMin: 30, price: 5500 },
    facial: { ...facial, name: 'Signature facial', price: 9000 },
    gelNails: { ...common, category: 'Nails', name: 'Gel nails', durationMin: 75, price: 6000 },
    laser: { ...clinical, name: 'Laser resurfacing', price: 24_000 },
    peel: { ...clinical, name: 'Chemical peel', price: 16_000 },
    cut: {
      ...common,
      category: 'Hair',
      name: 'Cut and style',
      price: 7000,
      commissionType: 'fixed',
      commissionValue: 1000,
    },
    color: { ...common, category: 'Hair', name: 'Full colour', durationMin: 120, price: 14_000 },
  };
}

export async function setUp(salon) {
  salon.services = await saveRecords(salon, 'saveService', listServices(salon.products));
  salon.cardTemplates = await saveRecords(salon, 'saveCardTemplate', {
    hotStoneCourse: {
      kind: 'course',
      name: 'Hot stone × 10',
      serviceId: salon.services.hotStone.id,
      sessions: 10,
      price: 100_000,
      validDays: 180,
    },
    facialCourse: {
      kind: 'course',
      name: 'Facial × 5',
      serviceId: salon.services.facial.id,
      sessions: 5,
      price: 39_000,
      validDays: 40,
    },
    silver: { kind: 'prepaid', name: 'Silver', price: 15_000, creditValue: 16_000, validDays: 180 },
    gold: { kind: 'prepaid', name: 'Gold', price: 30_000, creditValue: 33_000, validDays: 365 },
    gift: {
      kind: 'prepaid',
      name: 'Gift voucher $100',
      price: 10_000,
      creditValue: 10_000,
      validDays: 365,
      gift: true,
    },
  });
  const dates = { startsAt: addDays(salon.today, -30), endsAt: addDays(salon.today, 45) };
  salon.vouchers = await saveRecords(salon, 'saveVoucher', {
    welcome: { ...dates, code: 'WELCOME10', type: 'percent', value: 10, maxUses: 100 },
    bigSpend: { ...dates, code: 'TREAT20', type: 'amount', value: 2000, minSpend: 25_000, isPromotion: true },
    upcoming: { code: 'FRIENDS15', type: 'percent', value: 15, startsAt: addDays(salon.today, 14), maxUses: 50 },
    ended: { ...dates, code: 'OPENING5', type: 'amount', value: 500, endsAt: addDays(salon.today, -10) },
  });
}

export async function runToday(salon) {
  const lines = [
    { kind: 'card', refId: salon.cardTemplates.gift.id, qty: 1 },
    { kind: 'product', refId: salon.products.shampoo.id, qty: 2 },
  ];
  await salon.runCommand('parkCart', { customerId: salon.customers.at(-1).id, lines }, { as: 'manager' });
}
