import { addCompletedAppointment } from '../../support/appointmentBuilders.js';
import { addService } from '../../support/catalogBuilders.js';
import { addProduct } from '../../support/inventoryBuilders.js';
import { checkOut, createServiceLine } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon, oil, service, appointment;
beforeEach(async () => {
  salon = await createTestSalon();
  oil = await addProduct(salon, { kind: 'consumable', unit: 'ml', stock: 100 });
  service = await addService(salon, { commissionValue: 10, consumables: [{ productId: oil.id, qtyPerSession: 10 }] });
  appointment = await addCompletedAppointment(salon, { serviceIds: [service.id] });
});

function checkOutVisits(...appointments) {
  return checkOut(salon, { lines: appointments.map(({ id }) => createServiceLine(service, { appointmentId: id })) });
}

test("the invoice takes the appointment's customer and performer", async () => {
  expect(await checkOutVisits(appointment)).toMatchObject({
    customerId: appointment.customerId,
    lines: [{ performerId: appointment.staffId, commission: 50_000 }],
  });
});

test('the consumables are not deducted a second time', async () => {
  await checkOutVisits(appointment);

  expect(await salon.getRecord('products', oil.id)).toMatchObject({ stock: 90 });
});

test('an appointment cannot be invoiced twice', async () => {
  await checkOutVisits(appointment);

  await expect(checkOutVisits(appointment)).rejects.toMatchObject({ reason: 'visit_already_invoiced' });
});

test('one invoice settles several visits of a customer', async () => {
  const other = await addCompletedAppointment(salon, { customerId: appointment.customerId, serviceIds: [service.id] });

  const invoice = await checkOutVisits(appointment, other);

  expect(await salon.listRecords('appointments')).toMatchObject([{ invoiceId: invoice.id }, { invoiceId: invoice.id }]);
});
