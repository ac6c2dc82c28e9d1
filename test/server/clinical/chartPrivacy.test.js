import { addClinicalVisit, addSignedNote, signConsent } from '../../support/clinicalBuilders.js';
import { updateStaff } from '../../support/staffBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

// test/rules checks that every client, whatever its role, is refused these collections.
const CLOSED_COLLECTIONS = ['charts', 'consents', 'visitNotes'];
const CONFIDENTIAL_TEXT = 'confidential-7f3a';

let salon;
let inputsByQuery;
beforeAll(async () => {
  salon = await createTestSalon();
  const visit = await addClinicalVisit(salon);
  const { customerId, id: appointmentId } = visit;
  await salon.runCommand('saveChart', { customerId, conditions: CONFIDENTIAL_TEXT }, { as: 'doctor' });
  await signConsent(salon, visit, { signerName: CONFIDENTIAL_TEXT });
  const note = await addSignedNote(salon, { customerId, appointmentId, content: { diagnosis: CONFIDENTIAL_TEXT } });
  await salon.runCommand('amendVisitNote', { id: note.id, text: CONFIDENTIAL_TEXT }, { as: 'doctor' });
  inputsByQuery = {
    getChart: { customerId },
    getVisitNote: { customerId, id: note.id },
    getTreatmentRegister: { fromDay: visit.day, toDay: visit.day },
  };
});

describe.each(['manager', 'practitioner'])('a %s who is not a doctor', (alias) => {
  test.each(['getChart', 'getVisitNote', 'getTreatmentRegister'])('is refused %s', async (name) => {
    await expect(salon.runCommand(name, inputsByQuery[name], { as: alias })).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });
});

test('a member loses access as soon as the doctor flag is removed', async () => {
  await updateStaff(salon, 'manager', { isDoctor: true });
  await salon.runCommand('getChart', inputsByQuery.getChart, { as: 'manager' });

  await updateStaff(salon, 'manager', { isDoctor: false });

  await expect(salon.runCommand('getChart', inputsByQuery.getChart, { as: 'manager' })).rejects.toMatchObject({
    reason: 'permission_denied',
  });
});

test('chart text is stored only in the closed collections, also after every query has run', async () => {
  for (const [name, input] of Object.entries(inputsByQuery)) await salon.runCommand(name, input, { as: 'doctor' });

  const collectionsWithChartText = [];
  for (const { id: collection } of await salon.ref.listCollections()) {
    const storedText = JSON.stringify(await salon.listRecords(collection));
    if (storedText.includes(CONFIDENTIAL_TEXT)) collectionsWithChartText.push(collection);
  }

  expect(collectionsWithChartText.sort()).toEqual(CLOSED_COLLECTIONS);
});
