import { addService } from '../../support/catalogBuilders.js';
import { addClinicalService, addClinicalVisit, addLicence } from '../../support/clinicalBuilders.js';
import { checkOut, createServiceLine } from '../../support/saleBuilders.js';
import { updateStaff } from '../../support/staffBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

const SALE_DAY_RANGE = { fromDay: '2027-03-01', toDay: '2027-03-01' };

let salon, laser, customerId;
beforeEach(async () => {
  salon = await createTestSalon();
  laser = await addClinicalService(salon);
  await addLicence(salon);
  ({ id: customerId } = await salon.runCommand('saveCustomer', { name: 'Linh' }));
});

const runAsDoctor = (name, input) => salon.runCommand(name, input, { as: 'doctor' });
const listDrafts = async (as = 'doctor') => (await salon.runCommand('listDraftNotes', {}, { as })).drafts;
const listRegisterRows = async () => (await runAsDoctor('getTreatmentRegister', SALE_DAY_RANGE)).rows;
const createDoctorLine = (service) => createServiceLine(service, { performerId: salon.staff.doctor.id });

describe('a clinical service sold without an appointment', () => {
  let noteAddress;
  beforeEach(async () => {
    await checkOut(salon, { customerId, lines: [createDoctorLine(laser)] });
    const [{ id }] = await salon.listRecords('visitNotes');
    noteAddress = { id, customerId };
  });

  test("is among the doctor's drafts, without its clinical text", async () => {
    expect(await listDrafts()).toEqual([
      { ...noteAddress, services: [{ serviceId: laser.id, name: 'Laser' }], at: expect.any(Number) },
    ]);
  });

  test("is not among another doctor's drafts", async () => {
    await updateStaff(salon, 'owner', { isDoctor: true });

    expect(await listDrafts('owner')).toEqual([]);
  });

  test('is in the treatment register as unsigned', async () => {
    expect(await listRegisterRows()).toMatchObject([{ customerId, services: [{ name: 'Laser' }], content: null }]);
  });

  describe('once its note is signed', () => {
    beforeEach(() => runAsDoctor('signVisitNote', { ...noteAddress, content: { procedure: 'One pass' } }));

    test('leaves the drafts', async () => {
      expect(await listDrafts()).toEqual([]);
    });

    test('is in the treatment register once, with the note', async () => {
      expect(await listRegisterRows()).toMatchObject([{ content: { procedure: 'One pass' } }]);
    });
  });
});

test('a clinical service cannot be sold without a customer', async () => {
  await expect(checkOut(salon, { lines: [createDoctorLine(laser)] })).rejects.toMatchObject({
    reason: 'clinical_sale_needs_customer',
  });
});

test('billing a clinical appointment creates no draft', async () => {
  const visit = await addClinicalVisit(salon, { serviceIds: [laser.id] });

  await checkOut(salon, { lines: [createServiceLine(laser, { appointmentId: visit.id })] });

  expect(await listDrafts()).toEqual([]);
});

test('a service that is not clinical creates no draft', async () => {
  await checkOut(salon, { customerId, lines: [createDoctorLine(await addService(salon))] });

  expect(await listDrafts()).toEqual([]);
});
