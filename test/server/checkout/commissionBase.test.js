import { addService, addVoucher } from '../../support/catalogBuilders.js';
import { checkOut, createServiceLine } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

test.each([
  { commissionBase: 'price', commission: 50_000 },
  { commissionBase: 'paid', commission: 45_000 },
])(
  'a service of 500,000 less a 10% voucher earns $commission when commissionBase is $commissionBase',
  async ({ commissionBase, commission }) => {
    const salon = await createTestSalon({ commissionBase });
    const service = await addService(salon, { price: 500_000, commissionType: 'percent', commissionValue: 10 });
    const voucher = await addVoucher(salon, { type: 'percent', value: 10 });
    const lines = [createServiceLine(service, { performerId: salon.staff.practitioner.id })];

    expect(await checkOut(salon, { lines, voucherCode: voucher.code })).toMatchObject({ lines: [{ commission }] });
  },
);
