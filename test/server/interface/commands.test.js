import { randomUUID } from 'node:crypto';
import { mapValues } from 'remeda';
import { getDay } from '../../../functions/domain/time/zonedTime.js';
import { addCompletedAppointment } from '../../support/appointmentBuilders.js';
import { addCourseTemplate, addService, addVoucher } from '../../support/catalogBuilders.js';
import { fetchIdToken, postCallable } from '../../support/emulatorHttp.js';
import { addProduct } from '../../support/inventoryBuilders.js';
import { sellCard } from '../../support/saleBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';
import { COMMAND_CASES } from './commandCases.js';

let salon;
let context;
let idToken;
beforeAll(async () => {
  salon = await createTestSalon({ now: Date.now() });
  const { id: customer } = await salon.runCommand('saveCustomer', { name: 'Lan Vu' });
  const { id: service } = await addService(salon);
  await addVoucher(salon, { code: 'SPRING10' });
  const ids = {
    customer,
    service,
    practitioner: salon.staff.practitioner.id,
    product: (await addProduct(salon)).id,
    courseCard: (await sellCard(salon, await addCourseTemplate(salon, { serviceId: service }), customer)).id,
    completedVisit: (await addCompletedAppointment(salon, { customerId: customer, serviceIds: [service] })).id,
  };
  context = { salon, ids, today: getDay(salon.clock.now, 'Asia/Ho_Chi_Minh') };
  idToken = await fetchIdToken(salon.getAuth('owner'));
});

function postCommand(name, input, key = randomUUID()) {
  return postCallable('runCommand', { name, key, input }, idToken);
}

function buildInput({ required, optional = {}, optionalInItems = {} }, mapOptionalFields) {
  const lists = mapValues(optionalInItems, (fields, listName) =>
    required[listName].map((item) => ({ ...item, ...mapOptionalFields(fields) })),
  );
  return { ...required, ...mapOptionalFields(optional), ...lists };
}

describe.each([
  ['given', (fields) => fields],
  ['absent', () => ({})],
  ['null', (fields) => mapValues(fields, () => null)],
])('with its optional fields %s', (_, mapOptionalFields) => {
  test.each(Object.keys(COMMAND_CASES))('%s returns the id of its record', async (name) => {
    const commandCase = await COMMAND_CASES[name](context);

    const response = await postCommand(name, buildInput(commandCase, mapOptionalFields));

    expect(response).toMatchObject({ result: { id: expect.any(String) } });
    expect(await salon.getRecord(commandCase.collection, response.result.id)).not.toBeNull();
  });
});

test.each([
  ['saveCustomer', { name: 'Renamed' }],
  ['saveProduct', { name: 'Renamed' }],
  ['saveCardTemplate', { kind: 'prepaid', creditValue: 2_200_000, serviceId: null, sessions: null }],
  ['saveVoucher', { type: 'amount', value: 50_000 }],
  ['saveService', { active: false }],
  ['saveStaff', { role: 'manager' }],
  ['saveAppointment', { note: 'Changed' }],
  ['saveTimeEntry', { clockOut: Date.now() - 1000 }],
  ['saveCampaign', { body: 'Changed' }],
])('%s with an id edits that record', async (name, changedFields) => {
  const { collection, required, optional } = await COMMAND_CASES[name](context);
  const { id } = await salon.runCommand(name, { ...required, ...optional });

  await postCommand(name, { ...required, ...optional, ...changedFields, id });

  expect(await salon.getRecord(collection, id)).toMatchObject(changedFields);
});

test.each([
  [{ name: 'Lotus Day Spa' }, { name: 'Lotus Day Spa' }],
  [{ address: '1 Lotus Street' }, { address: '1 Lotus Street' }],
  [{ address: null }, { address: '' }],
])('saveBusiness with only %j stores %j', async (input, expectedFields) => {
  await postCommand('saveBusiness', input);

  expect(await salon.getBusiness()).toMatchObject(expectedFields);
});

test('a resend with the same key returns the first result', async () => {
  const saveCustomer = () => postCommand('saveCustomer', { name: 'Linh' }, 'form:0.25');
  const { result } = await saveCustomer();

  expect(await saveCustomer()).toEqual({ result: { id: result.id } });
});

test('a refusal carries its code in details.reason', async () => {
  expect(await postCommand('voidInvoice', { id: 'unknown', reason: 'Mistake' })).toMatchObject({
    error: { status: 'NOT_FOUND', details: { reason: 'not_found' } },
  });
});
