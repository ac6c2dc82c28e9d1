import { buildDebtStatement } from './debtStatement.js';

const context = { business: { currency: 'USD', country: 'US' }, customerName: 'Linh Tran' };
const collectionMove = { at: 2, day: '2027-03-02', event: 'collection', refId: 'c1', refLabel: 'Debt collected' };

function listRows(sectionTitle, facts) {
  const statement = buildDebtStatement({ openInvoices: [], debtMoves: [], today: '2027-03-11', ...facts }, context);
  return statement.sections.find((section) => section.title === sectionTitle).rows;
}

test('shows the age of each unpaid invoice', () => {
  const openInvoices = [{ number: 7, day: '2027-03-01', createdAt: 1, debt: 5000 }];

  expect(listRows('Unpaid invoices', { debt: 5000, openInvoices })).toMatchObject([
    { label: 'Invoice 7', caption: '1 March 2027 · 10 days old', value: '$50.00' },
  ]);
});

test('shows a collection over two invoices as one row, after the balance brought forward', () => {
  const debtMoves = [
    { ...collectionMove, amount: -3000 },
    { ...collectionMove, amount: -2000 },
  ];

  expect(listRows('History', { debt: 5000, debtMoves })).toMatchObject([
    { label: 'Brought forward', value: '$100.00' },
    { label: 'Debt collected', value: '−$50.00' },
  ]);
});
