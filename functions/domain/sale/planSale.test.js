import fc from 'fast-check';
import { mapValues, sumBy } from 'remeda';
import { sumAmounts } from '../money/arithmetic.js';
import { CARD_TEMPLATE_DEFAULTS, VOUCHER_DEFAULTS } from '../offers/offerRecords.js';
import { catchRefusal } from '../refusal.js';
import { SERVICE_DEFAULTS } from '../services/serviceRecord.js';
import { planSale } from './planSale.js';

function createRecords(defaults, fieldsById) {
  return mapValues(fieldsById, (fields, id) => ({ ...defaults, id, name: id, ...fields }));
}

const FACTS = {
  business: { tax: null },
  today: '2027-03-01',
  cashierId: 'marco',
  customerId: 'linh',
  voucher: null,
  profiles: {},
  staff: createRecords({ active: true }, { marco: {}, mai: {}, jo: {}, former: { active: false } }),
  services: createRecords(SERVICE_DEFAULTS, {
    massage: { price: 500_000 },
    facial: { price: 400_000 },
    archived: { price: 100_000, active: false },
  }),
  products: createRecords({ active: true, price: 300_000 }, { oil: { kind: 'retail' }, wax: { kind: 'consumable' } }),
  cardTemplates: createRecords(CARD_TEMPLATE_DEFAULTS, {
    tenMassages: { kind: 'course', serviceId: 'massage', sessions: 10, price: 4_000_000 },
    silver: { kind: 'prepaid', price: 1_000_000, creditValue: 1_200_000 },
  }),
  cards: createRecords(
    { customerId: 'linh', status: 'active', expiresAt: null },
    {
      course: { kind: 'course', serviceId: 'massage', sessionsLeft: 1 },
      wallet: { kind: 'prepaid', balance: 600_000 },
    },
  ),
  appointments: createRecords(
    { customerId: 'linh', staffId: 'mai', status: 'completed', items: [{ serviceId: 'massage', price: 450_000 }] },
    { completed: {}, checkedIn: { status: 'checked_in' }, invoiced: { invoiceId: 'invoice' } },
  ),
};

const createService = (fields) => ({ kind: 'service', refId: 'massage', qty: 1, ...fields });
const createProduct = (fields) => ({ kind: 'product', refId: 'oil', qty: 1, ...fields });
const createCard = (refId) => ({ kind: 'card', refId, qty: 1 });
const createPayment = (method, amount) => ({ method, amount, customerCardId: method === 'prepaid' ? 'wallet' : null });
const createVoucher = (fields) => ({ ...VOUCHER_DEFAULTS, code: 'TEN', type: 'percent', value: 10, ...fields });

/** Plans with the correct `expectedTotal`, which the first attempt's refusal supplies. */
function planCart({ voucher = null, tax = null, customerId = 'linh', ...inputFields }) {
  const facts = { ...FACTS, voucher, customerId, business: { tax } };
  const input = { lines: [createService()], payments: [], voucherCode: voucher?.code, ...inputFields };
  const { refusal } = catchRefusal(() => planSale(input, facts));
  return planSale({ expectedTotal: refusal?.details.total, ...input }, facts);
}

function getRefusalReason(cart) {
  return catchRefusal(() => planCart(cart)).refusal?.reason;
}

const listLineValues = (sale, fieldName) => sale.lines.map((line) => line[fieldName]);

describe('line prices', () => {
  test("an appointment's line keeps its booked price and performer", () => {
    const sale = planCart({ lines: [createService({ appointmentId: 'completed' })] });

    expect(sale.lines).toMatchObject([{ unitPrice: 450_000, performerId: 'mai' }]);
  });

  test('a voucher applies after a manual discount', () => {
    const sale = planCart({ lines: [createService({ discount: 100_000 })], voucher: createVoucher() });

    expect(sale).toMatchObject({ subtotal: 500_000, discount: 140_000, total: 360_000 });
  });

  test.each([
    ['total_changed', { expectedTotal: 499_999 }],
    ['discount_exceeds_price', { lines: [createService({ discount: 500_001 })] }],
    ['sale_too_large', { lines: [createService({ unitPrice: 1_000_000_000_000, qty: 1_000_000 })] }],
    ['not_for_sale', { lines: [createService({ refId: 'archived' })] }],
    ['not_for_sale', { lines: [createProduct({ refId: 'wax' })] }],
    ['performer_left', { lines: [createService({ performerId: 'former' })] }],
    ['card_needs_customer', { lines: [createCard('silver')], customerId: null }],
    ['visit_not_completed', { lines: [createService({ appointmentId: 'checkedIn' })] }],
    ['visit_already_invoiced', { lines: [createService({ appointmentId: 'invoiced' })] }],
    ['visit_of_other_customer', { lines: [createService({ appointmentId: 'completed' })], customerId: 'ana' }],
    ['service_not_in_visit', { lines: [createService({ appointmentId: 'completed', qty: 2 })] }],
  ])('refuses with %s for %j', (reason, cart) => {
    expect(getRefusalReason(cart)).toBe(reason);
  });
});

describe('a voucher', () => {
  test.each([
    [10, [{ qty: 5, unitPrice: 1449 }], 725],
    [10, [{ unitPrice: 1005 }, { unitPrice: 1005 }], 202],
    [35, [{ unitPrice: 1290 }], 452],
  ])('of %d percent on %j rounds half-up per line to %d', (value, lineFields, discount) => {
    const sale = planCart({ lines: lineFields.map(createProduct), voucher: createVoucher({ value }) });

    expect(sale.discount).toBe(discount);
  });

  test('of a fixed amount is spread by largest remainder', () => {
    const lines = [createProduct(), createProduct(), createProduct()];

    const sale = planCart({ lines, voucher: createVoucher({ type: 'amount', value: 1000 }) });

    expect(listLineValues(sale, 'discount')).toEqual([334, 333, 333]);
  });

  test('discounts a course card but not a prepaid card', () => {
    const sale = planCart({ lines: [createCard('tenMassages'), createCard('silver')], voucher: createVoucher() });

    expect(listLineValues(sale, 'discount')).toEqual([400_000, 0]);
  });

  test.each([
    ['voucher_unknown', null],
    ['voucher_inactive', createVoucher({ active: false })],
    ['voucher_not_started', createVoucher({ startsAt: '2027-03-02' })],
    ['voucher_expired', createVoucher({ endsAt: '2027-02-28' })],
    ['voucher_limit_reached', createVoucher({ maxUses: 1, used: 1 })],
    ['voucher_below_min_spend', createVoucher({ minSpend: 500_001 })],
  ])('is refused with %s', (reason, voucher) => {
    expect(getRefusalReason({ voucherCode: 'TEN', voucher })).toBe(reason);
  });
});

describe('a course session', () => {
  const session = createService({ courseCardId: 'course' });

  test('pays its line in full, takes no discount and counts towards the minimum spend', () => {
    const sale = planCart({
      lines: [session, createProduct()],
      voucher: createVoucher({ minSpend: 800_000 }),
      payments: [createPayment('cash', 270_000)],
    });

    expect(sale).toMatchObject({
      subtotal: 800_000,
      discount: 30_000,
      total: 770_000,
      due: 270_000,
      debt: 0,
      payments: [
        { method: 'course', amount: 500_000 },
        { method: 'cash', amount: 270_000 },
      ],
    });
  });

  test.each([
    ['insufficient_sessions', { lines: [session, session] }],
    ['course_mismatch', { lines: [{ ...session, refId: 'facial' }] }],
    ['course_mismatch', { lines: [createService({ courseCardId: 'wallet' })] }],
    ['card_of_other_customer', { lines: [session], customerId: 'ana' }],
  ])('is refused with %s for %j', (reason, cart) => {
    expect(getRefusalReason(cart)).toBe(reason);
  });
});

describe('tax', () => {
  const tax = { serviceRate: 8, productRate: 10, isIncluded: false };

  test('540,000 including 8% holds 40,000', () => {
    const sale = planCart({ lines: [createService({ unitPrice: 540_000 })], tax: { ...tax, isIncluded: true } });

    expect(sale).toMatchObject({ tax: 40_000, total: 540_000 });
  });

  test('is added per line after the discount, at the rate of its kind', () => {
    const sale = planCart({ lines: [createService(), createProduct()], voucher: createVoucher(), tax });

    expect(sale).toMatchObject({ lines: [{ tax: 36_000 }, { tax: 27_000 }], total: 783_000 });
  });

  test('applies to a course when sold, but not to a session or a prepaid card', () => {
    const lines = [createCard('tenMassages'), createService({ courseCardId: 'course' }), createCard('silver')];

    expect(listLineValues(planCart({ lines, tax }), 'tax')).toEqual([320_000, 0, 0]);
  });
});

describe('payments', () => {
  test('cash records the money kept and gives change', () => {
    const sale = planCart({
      lines: [createService({ unitPrice: 9700 })],
      payments: [createPayment('cash', 5000), createPayment('card', 5000)],
    });

    expect(sale).toMatchObject({ payments: [createPayment('card', 5000), createPayment('cash', 4700)], change: 300 });
  });

  test('a prepaid payment is spread over the lines that it may pay for', () => {
    const sale = planCart({
      lines: [createService(), createCard('silver'), createProduct()],
      payments: [createPayment('prepaid', 400_000)],
    });

    expect(listLineValues(sale, 'prepaidPaid')).toEqual([250_000, 0, 150_000]);
  });

  test('payments from one prepaid card are summed before its balance is checked', () => {
    const payment = createPayment('prepaid', 300_001);

    expect(getRefusalReason({ lines: [createService({ qty: 2 })], payments: [payment, payment] })).toBe(
      'insufficient_balance',
    );
  });

  test.each([
    ['sale_overpaid', { payments: [createPayment('transfer', 500_001)] }],
    ['debt_needs_customer', { payments: [createPayment('cash', 499_999)], customerId: null }],
    ['prepaid_not_applicable', { lines: [createCard('silver')], payments: [createPayment('prepaid', 1)] }],
    ['card_of_other_customer', { payments: [createPayment('prepaid', 1)], customerId: 'ana' }],
    ['card_not_prepaid', { payments: [{ method: 'prepaid', amount: 1, customerCardId: 'course' }] }],
  ])('are refused with %s', (reason, cart) => {
    expect(getRefusalReason(cart)).toBe(reason);
  });
});

describe('a tip', () => {
  const tip = { amount: 100_000, method: 'cash' };
  const lines = [
    createService({ unitPrice: 600_000, performerId: 'mai' }),
    createService({ unitPrice: 400_000, performerId: 'jo' }),
  ];

  test('goes to the performers by line value', () => {
    expect(planCart({ lines: [...lines, createProduct()], tip }).tipShares).toEqual([
      { staffId: 'mai', amount: 60_000 },
      { staffId: 'jo', amount: 40_000 },
    ]);
  });

  test("follows the desk's own split", () => {
    const shares = [{ staffId: 'jo', amount: 100_000 }];

    expect(planCart({ lines, tip: { ...tip, shares } }).tipShares).toEqual(shares);
  });

  test('goes to the cashier when a free service has no performer', () => {
    const sale = planCart({ lines: [createService({ unitPrice: 0 })], tip });

    expect(sale.tipShares).toEqual([{ staffId: 'marco', amount: 100_000 }]);
  });

  test('is outside the total', () => {
    expect(planCart({ lines, tip }).total).toBe(1_000_000);
  });
});

describe('for any cart', () => {
  const amountArbitrary = fc.integer({ min: 0, max: 900_000_000 });
  const percentArbitrary = fc.integer({ min: 0, max: 100_000 }).map((thousandths) => thousandths / 1000);
  const lineFieldsArbitrary = fc.record({ unitPrice: amountArbitrary, qty: fc.integer({ min: 1, max: 20 }) });
  const cartArbitrary = fc.record({
    lines: fc.array(fc.oneof(lineFieldsArbitrary.map(createService), lineFieldsArbitrary.map(createProduct)), {
      minLength: 1,
    }),
    voucher: fc.oneof(
      percentArbitrary.map((value) => createVoucher({ value })),
      amountArbitrary.map((value) => createVoucher({ type: 'amount', value })),
    ),
    tax: fc.option(
      fc.record({ serviceRate: percentArbitrary, productRate: percentArbitrary, isIncluded: fc.boolean() }),
    ),
    payments: fc.array(amountArbitrary.map((amount) => createPayment('cash', amount))),
  });

  function assertForAnyCart(checkSale) {
    fc.assert(
      fc.property(cartArbitrary, (cart) => checkSale(planCart(cart), cart)),
      { seed: 20270301 },
    );
  }

  test('payments plus debt equal the sum of the lines', () => {
    assertForAnyCart((sale) =>
      expect(sumAmounts(sale.payments) + sale.debt).toBe(sumBy(sale.lines, (line) => line.total)),
    );
  });

  test('the money kept plus the change equals the money tendered', () => {
    assertForAnyCart((sale, cart) => expect(sale.paid + sale.change).toBe(sumAmounts(cart.payments)));
  });

  test('no line is discounted below zero', () => {
    assertForAnyCart((sale) => expect(Math.min(...listLineValues(sale, 'total'))).toBeGreaterThanOrEqual(0));
  });
});
