import { createPayslipDocument } from './payslipDocument';

const BUSINESS = { name: 'Lotus Spa', address: '', phone: '', country: 'VN', currency: 'VND', timezone: 'UTC' };
const PAYSLIP = {
  month: '2027-03',
  payBasis: 'monthly',
  baseRate: 8_000_000,
  workedMs: 0,
  base: 8_000_000,
  commission: 0,
  total: 8_000_000,
  lines: [],
  paidAt: null,
};

test.each([
  { acceptsTips: false, tips: 0, hasTipsRow: false },
  { acceptsTips: true, tips: 0, hasTipsRow: true },
  { acceptsTips: false, tips: 60_000, hasTipsRow: true },
])(
  'with acceptsTips $acceptsTips and tips of $tips, a tips row is $hasTipsRow',
  ({ acceptsTips, tips, hasTipsRow }) => {
    const { html } = createPayslipDocument({
      business: { ...BUSINESS, acceptsTips },
      name: 'Priya Patel',
      payslip: { ...PAYSLIP, tips, payable: PAYSLIP.total + tips },
    });

    expect(html.includes('Tips')).toBe(hasTipsRow);
  },
);
