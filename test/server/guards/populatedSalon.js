import { addAppointment, addCompletedAppointment, toSalonInstant } from '../../support/appointmentBuilders.js';
import { createAuthClient, createEmailAddress } from '../../support/authClient.js';
import { addDraft, addSubscriber } from '../../support/campaignBuilders.js';
import { addCashEntry, addRecurringEntry } from '../../support/cashBookBuilders.js';
import { addCourseTemplate, addPrepaidTemplate, addService, addVoucher } from '../../support/catalogBuilders.js';
import { addClinicalVisit, addSignedNote } from '../../support/clinicalBuilders.js';
import { addProduct, receiveStock } from '../../support/inventoryBuilders.js';
import { addImportedCard } from '../../support/invoiceBuilders.js';
import { addPayAdjustment } from '../../support/payrollBuilders.js';
import { checkOut, createCardLine, createServiceLine } from '../../support/saleBuilders.js';
import { addStaff } from '../../support/staffBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';
import { addShift, recordClockEvent } from '../../support/timekeepingBuilders.js';

const DAY_RANGE = { fromDay: '2027-03-10', toDay: '2027-03-11' };

async function addRecord(salon, commandName, input) {
  return (await salon.runCommand(commandName, input)).id;
}

async function addCatalog(salon) {
  const service = (await addService(salon)).id;
  return {
    service,
    product: (await addProduct(salon, { stock: 10 })).id,
    room: await addRecord(salon, 'saveRoom', { name: 'Garden room' }),
    courseTemplate: (await addCourseTemplate(salon, { serviceId: service })).id,
    prepaidTemplate: (await addPrepaidTemplate(salon)).id,
    voucher: (await addVoucher(salon)).id,
  };
}

async function addCustomers(salon) {
  return {
    customer: (await addSubscriber(salon)).id,
    otherCustomer: await addRecord(salon, 'saveCustomer', { name: 'Lan Vu' }),
    campaign: await addDraft(salon),
  };
}

async function addCalendar(salon, ids) {
  const visit = { customerId: ids.customer, serviceIds: [ids.service] };
  const clinicalVisit = await addClinicalVisit(salon, { customerId: ids.customer });
  return {
    clinicalVisit: clinicalVisit.id,
    clinicalService: clinicalVisit.serviceIds[0],
    signedNote: (await addSignedNote(salon, { customerId: ids.customer })).id,
    completedVisit: (await addCompletedAppointment(salon, visit)).id,
    upcomingVisit: (await addAppointment(salon, { ...visit, start: toSalonInstant('14:00') })).id,
    waitlistEntry: await addRecord(salon, 'saveWaitlistEntry', { ...visit, ...DAY_RANGE }),
    timeOff: await addRecord(salon, 'saveTimeOff', { staffId: ids.practitioner, ...DAY_RANGE }),
  };
}

async function addSales(salon, ids) {
  const customerId = ids.customer;
  const lines = [
    createServiceLine({ id: ids.service }, { performerId: ids.practitioner }),
    createCardLine({ id: ids.courseTemplate }),
    createCardLine({ id: ids.prepaidTemplate }),
  ];
  const invoice = await checkOut(salon, { customerId, lines, payments: [{ method: 'cash', amount: 5_000_000 }] });
  return {
    invoice: invoice.id,
    courseCard: invoice.lines[1].issuedCardIds[0],
    prepaidCard: invoice.lines[2].issuedCardIds[0],
    importedCard: await addImportedCard(salon, { customerId, balance: 5000 }),
    collection: await addRecord(salon, 'collectDebt', { customerId, method: 'cash', amount: 100_000 }),
    parkedCart: await addRecord(salon, 'parkCart', { customerId, lines }),
  };
}

async function addCashBook(salon, ids) {
  return {
    cashEntry: (await addCashEntry(salon)).id,
    cashTransfer: await addRecord(salon, 'transferCash', { fromAccount: 'drawer', toAccount: 'bank', amount: 1000 }),
    cashCategory: await addRecord(salon, 'saveCashCategory', { name: 'Flowers', countsAs: 'expense' }),
    recurringEntry: (await addRecurringEntry(salon)).id,
    delivery: (await receiveStock(salon, { productId: ids.product, qty: 1 })).id,
  };
}

async function addTeam(salon) {
  return {
    invitedMember: await addStaff(salon, { email: createEmailAddress() }),
    shift: await addShift(salon, { clockIn: '2027-02-26T09:00+07:00', clockOut: '2027-02-26T17:00+07:00' }),
    openShift: (await recordClockEvent(salon, 'in', '2027-03-01T07:00+07:00')).id,
    payAdjustment: (await addPayAdjustment(salon)).id,
  };
}

async function addImports(salon) {
  const startImport = (kind) => addRecord(salon, 'startImport', { kind, fileName: `${kind}.csv`, rowCount: 1 });
  return {
    customerImport: await startImport('customers'),
    serviceImport: await startImport('services'),
    productImport: await startImport('products'),
    cardImport: await startImport('cards'),
  };
}

/** Adds `salon.staff.removedMember`, who had every permission until they were deactivated. */
export async function addRemovedMember(salon) {
  const fields = { name: 'Rita Reed', email: createEmailAddress(), role: 'owner', isDoctor: true };
  const id = await addStaff(salon, fields);
  const { callHandler, signIn } = createAuthClient(salon);
  await callHandler('switchBusiness', { businessId: salon.id }, await signIn(fields.email));
  await salon.runCommand('saveStaff', { ...fields, id, active: false });
  salon.staff.removedMember = await salon.getRecord('staff', id);
}

/** A test salon with one record of every kind that a request can refer to. `ids` holds their ids. */
export async function createPopulatedSalon() {
  const salon = await createTestSalon({ address: '1 Lotus Street', acceptsTips: true });
  const { manager, practitioner, doctor } = salon.staff;
  const ids = { manager: manager.id, practitioner: practitioner.id, doctor: doctor.id };
  for (const addRecords of [addCatalog, addCustomers, addCalendar, addSales, addCashBook, addTeam, addImports]) {
    Object.assign(ids, await addRecords(salon, ids));
  }
  return { ...salon, ids };
}
