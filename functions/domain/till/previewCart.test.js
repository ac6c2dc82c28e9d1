import { VOUCHER_DEFAULTS } from '../offers/offerRecords.js';
import { SERVICE_DEFAULTS } from '../services/serviceRecord.js';
import { previewCart } from './previewCart.js';
import { findBestPromotion } from './promotions.js';

const TODAY = '2027-03-01';
const MASSAGE_LINE = { id: 'line', kind: 'service', refId: 'massage', qty: 1, performerId: 'mai' };

const createCard = (id, fields) => ({ id, name: id, customerId: 'linh', status: 'active', expiresAt: null, ...fields });
const createCourse = (id, fields) =>
  createCard(id, { kind: 'course', serviceId: 'massage', sessionsLeft: 1, ...fields });
const createVoucher = (code, fields) => ({ ...VOUCHER_DEFAULTS, code, type: 'percent', value: 10, ...fields });

function createPreview({ cards = [], voucher = null, payment, ...cartFields }) {
  const cart = {
    customerId: 'linh',
    lines: [MASSAGE_LINE],
    voucherCode: voucher?.code,
    payment: { mode: 'cash', cashReceived: null, remainderMethod: 'card', tipMethod: 'cash', ...payment },
    ...cartFields,
  };
  return previewCart(cart, {
    business: { tax: null },
    today: TODAY,
    cashierId: 'mai',
    customerId: 'linh',
    staff: { mai: { id: 'mai', active: true } },
    services: { massage: { ...SERVICE_DEFAULTS, name: 'Massage', price: 500_000 } },
    cards: Object.fromEntries(cards.map((card) => [card.id, card])),
    appointments: {},
    profiles: {},
    voucher,
  });
}

const listCourseIds = (preview) => preview.input.lines.map((line) => line.courseCardId);

describe('courses', () => {
  test('are used in the order in which they end, until none is left', () => {
    const cards = [
      createCourse('endless'),
      createCourse('ended', { expiresAt: '2027-02-28' }),
      createCourse('endsToday', { expiresAt: TODAY }),
    ];

    const preview = createPreview({ cards, lines: [MASSAGE_LINE, MASSAGE_LINE, MASSAGE_LINE] });

    expect(listCourseIds(preview)).toEqual(['endsToday', 'endless', null]);
  });

  test.each(['endless', null])("follow the desk's choice of %s", (courseCardId) => {
    const cards = [createCourse('endless'), createCourse('endsToday', { expiresAt: TODAY })];

    expect(listCourseIds(createPreview({ cards, lines: [{ ...MASSAGE_LINE, courseCardId }] }))).toEqual([courseCardId]);
  });
});

describe('payments', () => {
  test("prepaid spends the gift voucher, then the customer's balance, then the chosen method", () => {
    const cards = [
      createCard('wallet', { kind: 'prepaid', balance: 300_000 }),
      createCard('gift', { kind: 'prepaid', balance: 50_000, customerId: null }),
    ];

    expect(createPreview({ cards, payment: { mode: 'prepaid' } }).sale.payments).toMatchObject([
      { customerCardId: 'gift', amount: 50_000 },
      { customerCardId: 'wallet', amount: 300_000 },
      { method: 'card', amount: 150_000 },
    ]);
  });

  test.each(['prepaid', 'split'])('an earlier choice of %s is ignored once a course covers everything', (mode) => {
    const payment = { mode, splitRows: [{ source: 'card', amount: 500_000 }] };

    expect(createPreview({ cards: [createCourse('course')], payment }).sale.payments).toMatchObject([
      { method: 'course' },
    ]);
  });

  test('a split ignores a card that has since been used up', () => {
    const cards = [createCard('gift', { kind: 'prepaid', balance: 0, customerId: null })];
    const payment = { mode: 'split', splitRows: [{ source: 'gift', amount: 100_000 }] };

    expect(createPreview({ cards, payment }).sale).toMatchObject({ payments: [], debt: 500_000 });
  });

  test('the tip comes out of the cash received before the change', () => {
    const preview = createPreview({ tip: { amount: 60_000 }, payment: { cashReceived: 600_000 } });

    expect(preview).toMatchObject({ amountToPay: 560_000, sale: { tip: 60_000, change: 40_000 } });
  });

  test("the desk's split of a tip lapses when its recipient performs no line", () => {
    const preview = createPreview({ tip: { amount: 60_000, shares: [{ staffId: 'jo', amount: 60_000 }] } });

    expect(preview.sale.tipShares).toEqual([{ staffId: 'mai', amount: 60_000 }]);
  });
});

test.each([
  ['tip_not_covered', { tip: { amount: 60_000 }, payment: { cashReceived: 50_000 } }],
  ['no_prepaid_balance', { payment: { mode: 'prepaid' } }],
  ['invalid_input', { payment: { cashReceived: NaN } }],
  ['visit_not_billable', { lines: [{ ...MASSAGE_LINE, appointmentId: 'invoiced' }] }],
  ['voucher_below_min_spend', { voucher: createVoucher('BIG', { minSpend: 600_000 }) }],
])('a cart refused with %s still shows its total', (reason, cartFields) => {
  const { refusal, totals } = createPreview(cartFields);

  expect([refusal.reason, totals.total]).toEqual([reason, 500_000]);
});

test('the best promotion is the applicable one that takes the most off', () => {
  const promotions = [
    createVoucher('TEN'),
    createVoucher('FIXED', { type: 'amount', value: 70_000 }),
    createVoucher('HALF', { value: 50, minSpend: 600_000 }),
  ];

  expect(findBestPromotion(promotions, createPreview({}).lines, TODAY)).toEqual({ code: 'FIXED', discount: 70_000 });
});
