async function getUnbilledVisitPath(salon) {
  const [customer] = await salon.listRecords('customers', { where: [['name', '==', 'Linh Tran']], limit: 1 });
  const [appointment] = await salon.listRecords('appointments', {
    where: [
      ['customerId', '==', customer.id],
      ['status', '==', 'completed'],
      ['invoiceId', '==', null],
    ],
    limit: 1,
  });
  return `/checkout?appointmentId=${appointment.id}`;
}

const clickButton = (scope, name) => scope.getByRole('button', { name }).click();
const clickRadio = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function addServices(page) {
  for (const serviceName of ['Express facial', 'Chemical peel']) {
    await clickButton(page, 'Add item');
    await clickButton(page.getByRole('dialog'), serviceName);
  }
}

const withServices = (enterState) => async (page) => {
  await addServices(page);
  await enterState(page);
};

export default [
  {
    route: 'Checkout',
    variant: 'empty',
    as: 'manager',
    path: '/checkout',
    readyText: 'The cart is empty',
    states: { catalog: (page) => clickButton(page, 'Add item'), parked: (page) => clickButton(page, 'parked') },
  },
  {
    route: 'Checkout',
    as: 'manager',
    path: getUnbilledVisitPath,
    readyText: 'left after',
    states: {
      card: withServices((page) => clickRadio(page, 'Card')),
      cash: withServices((page) => page.getByLabel('Cash received').fill('250')),
      prepaid: withServices((page) => clickRadio(page, 'Prepaid')),
      split: withServices(async (page) => {
        await clickRadio(page, 'Split');
        await page.getByLabel('Amount of payment 1').fill('50');
      }),
      line: withServices((page) => clickButton(page, 'Express facial')),
      voucher: (page) => clickButton(page, 'Add voucher'),
      tip: withServices(async (page) => {
        await clickButton(page, 'Add tip');
        await clickRadio(page, '10%');
      }),
    },
  },
];
