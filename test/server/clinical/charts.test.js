import { times } from 'remeda';
import { TIMELINE_PAGE_SIZE } from '../../../functions/domain/clinical/chart.js';
import { DAY_MS, MINUTE_MS } from '../../../functions/domain/time/durations.js';
import { addClinicalVisit, addSignedNote, signConsent } from '../../support/clinicalBuilders.js';
import { createTestSalon, DEFAULT_NOW } from '../../support/testSalon.js';

let salon;
let customerId;
beforeEach(async () => {
  salon = await createTestSalon();
  customerId = (await salon.runCommand('saveCustomer', { name: 'Linh Tran' })).id;
});

const saveChart = (fields, as = 'doctor') => salon.runCommand('saveChart', { customerId, ...fields }, { as });
const getChart = (input = {}, as = 'doctor') => salon.runCommand('getChart', { customerId, ...input }, { as });

describe('saveChart', () => {
  test('keeps the fields that an edit does not send', async () => {
    await saveChart({ alert: 'Allergy: latex', allergies: 'Latex' });

    await saveChart({ medicines: 'Warfarin' });

    expect((await getChart()).chart).toMatchObject({
      alert: 'Allergy: latex',
      allergies: 'Latex',
      medicines: 'Warfarin',
    });
  });

  test('stores the alert on the customer', async () => {
    await saveChart({ alert: 'Allergy: latex' });

    expect(await salon.getRecord('customers', customerId)).toMatchObject({ alert: 'Allergy: latex' });
  });

  test('clears an alert that is sent blank', async () => {
    await saveChart({ alert: 'Allergy: latex' });

    await saveChart({ alert: '' });

    expect(await salon.getRecord('customers', customerId)).toMatchObject({ alert: '' });
  });

  test('refuses an owner who is not a doctor', async () => {
    await expect(saveChart({ allergies: 'Latex' }, 'owner')).rejects.toMatchObject({ reason: 'permission_denied' });
  });
});

describe('getChart', () => {
  test('lists notes and consents together, newest first', async () => {
    const visit = await addClinicalVisit(salon, { customerId });
    await signConsent(salon, visit);
    salon.clock.now += DAY_MS;
    await addSignedNote(salon, { customerId });

    expect((await getChart()).timeline).toMatchObject([{ kind: 'note' }, { kind: 'consent' }]);
  });

  test('returns each entry once across pages, even when their instants are equal', async () => {
    const notes = await Promise.all(times(TIMELINE_PAGE_SIZE + 1, () => addSignedNote(salon, { customerId })));

    const firstPage = await getChart();
    const secondPage = await getChart({ cursor: firstPage.nextCursor });

    const listIds = (records) => records.map(({ id }) => id).sort();
    expect(listIds([...firstPage.timeline, ...secondPage.timeline])).toEqual(listIds(notes));
  });

  test('works after the trial has ended', async () => {
    await saveChart({ allergies: 'Latex' });
    salon.clock.now += 30 * DAY_MS;

    expect((await getChart({}, 'owner')).chart).toMatchObject({ allergies: 'Latex' });
  });
});

describe('the access log', () => {
  test('records who opened which chart, and when', async () => {
    await getChart({}, 'owner');

    expect(await salon.listRecords('chartAccessLog')).toMatchObject([
      { staffId: salon.staff.owner.id, customerIds: [customerId], purpose: 'view', at: DEFAULT_NOW },
    ]);
  });

  test('records a read from the note editor', async () => {
    await salon.runCommand('getVisitNote', { customerId, id: 'new-note' }, { as: 'doctor' });

    expect(await salon.listRecords('chartAccessLog')).toMatchObject([{ customerIds: [customerId], purpose: 'note' }]);
  });

  test('keeps one entry per minute for repeated reads', async () => {
    await getChart();
    await getChart();
    salon.clock.now += MINUTE_MS;
    await getChart();

    expect(await salon.listRecords('chartAccessLog')).toHaveLength(2);
  });
});

test('deleting a customer erases all of the chart except signed notes', async () => {
  await saveChart({ alert: 'Allergy: latex', allergies: 'Latex' });
  await signConsent(salon, await addClinicalVisit(salon, { customerId }));
  await salon.runCommand('saveVisitNote', { customerId, id: 'draft', content: { site: 'Chin' } }, { as: 'doctor' });
  const signedNote = await addSignedNote(salon, { customerId });

  await salon.runCommand('deleteCustomer', { id: customerId });

  expect(await getChart()).toMatchObject({ chart: { alert: '', allergies: '' }, timeline: [{ id: signedNote.id }] });
});
