import { difference } from 'remeda';
import { requestBooking } from '../../../functions/bookings/requestBooking.js';
import { createFunctions } from '../../../functions/createFunctions.js';
import { toSalonInstant } from '../../support/appointmentBuilders.js';
import { createEmailAddress, NEW_BUSINESS } from '../../support/authClient.js';
import { addDraft, addSubscriber } from '../../support/campaignBuilders.js';
import { addService } from '../../support/catalogBuilders.js';
import { createAuthUsers, createTestSalon } from '../../support/testSalon.js';
import { ACCEPTED, createFunctionClient, isRefusal, runDry } from './dryRun.js';
import { listForeignIdInputs, listMalformedInputs, listUnexpectedOutcomes } from './mutations.js';
import { addRemovedMember } from './populatedSalon.js';

const NON_CALLABLE_NAMES = [
  'continueDailyJob',
  'pollPendingMessages',
  'sendCampaignChunk',
  'sendReminders',
  'startDailyJob',
  'unsubscribe',
];
const email = createEmailAddress();
const code = '123456';

function createCallableInputs({ businessId, campaignId, serviceId, staffId, bookingId }) {
  const visit = { businessId, serviceIds: [serviceId], staffId };
  return {
    requestCode: { email },
    verifyCode: { email, code, asCustomer: false },
    createBusiness: { ...NEW_BUSINESS, key: 'form-1' },
    listBusinesses: {},
    switchBusiness: { businessId },
    // Declining is idempotent, so it accepts any business and changes only the caller's own invitation.
    declineInvitation: { businessId: 'any-business' },
    requestDeletionCode: { purpose: 'delete_business' },
    deleteAccount: { code },
    deleteBusiness: { code },
    restoreBusiness: { businessId },
    runCommand: { name: 'saveCustomer', key: 'form-1', input: { name: 'Linh' } },
    sendCampaign: { campaignId },
    readImportFile: {
      kind: 'customers',
      fileName: 'customers.csv',
      contentBase64: Buffer.from('Name\nLinh').toString('base64'),
      columns: ['name'],
      answers: { dateOrder: 'dayFirst', decimalMark: '.' },
    },
    listSalonServices: { businessId },
    listSalonFreeTimes: { ...visit, day: '2027-03-02' },
    requestBooking: { ...visit, start: toSalonInstant('15:00'), name: 'Noor', phone: '0912345678', note: 'Hello' },
    listMyBookings: { businessId },
    cancelMyBooking: { businessId, id: bookingId },
  };
}

const CALLABLE_NAMES = Object.keys(createCallableInputs({}));

/** The owner is also the customer who requested the booking, so that one caller can send every input. */
async function createSalonWithInputs() {
  const salon = await createTestSalon({ address: '1 Lotus Street', onlineBooking: true });
  const [service, campaignId] = await Promise.all([addService(salon), addDraft(salon), addSubscriber(salon)]);
  const data = { businessId: salon.id, serviceIds: [service.id], start: toSalonInstant('12:00'), name: 'Noor' };
  const { booking } = await requestBooking(salon.dependencies, { auth: salon.getAuth('owner'), data });
  const ids = { businessId: salon.id, serviceId: service.id, staffId: salon.staff.doctor.id };
  return { ...salon, inputs: createCallableInputs({ ...ids, campaignId, bookingId: booking.id }) };
}

let ownSalon;
let foreignSalon;
let client;
beforeAll(async () => {
  [ownSalon, foreignSalon] = await Promise.all([createSalonWithInputs(), createSalonWithInputs()]);
  client = createFunctionClient(ownSalon);
  await createAuthUsers(ownSalon);
  await addRemovedMember(ownSalon);
});

function runMutations(name, mutations, isExpected) {
  const sendInput = (input) => client.callFunction(name, input, ownSalon.getAuth('owner'));
  return runDry(ownSalon, () => listUnexpectedOutcomes(mutations, sendInput, isExpected));
}

function callAs(name, auth) {
  return runDry(ownSalon, () => client.callFunction(name, ownSalon.inputs[name], auth));
}

test('every callable has an input', () => {
  const functionNames = Object.keys(createFunctions(ownSalon.dependencies));

  expect(difference(functionNames, CALLABLE_NAMES).sort()).toEqual(NON_CALLABLE_NAMES);
});

// No code has been sent and the business is not deleted. A dry run discards the business that createBusiness opens.
const REASON_BY_WELL_FORMED_CALL = {
  verifyCode: 'code_invalid',
  deleteAccount: 'code_invalid',
  deleteBusiness: 'code_invalid',
  restoreBusiness: 'not_restorable',
  createBusiness: 'not_a_member',
};

test.each(CALLABLE_NAMES)('the unchanged input of %s is well formed', async (name) => {
  const { result } = await callAs(name, ownSalon.getAuth('owner'));

  expect(result).toBe(REASON_BY_WELL_FORMED_CALL[name] ?? ACCEPTED);
});

test.each(CALLABLE_NAMES)('%s refuses malformed input and writes nothing', async (name) => {
  // A file may be far longer than any other text. The import tests cover its limit.
  const mutations = listMalformedInputs(ownSalon.inputs[name]).filter(
    ({ description }) => !description.startsWith('contentBase64="x'),
  );

  const run = await runMutations(name, mutations, (outcome) => outcome === 'invalid_input');

  expect(run).toEqual({ result: [], sideEffects: [] });
});

// Any signed-in customer may list any salon's services, and their own bookings there.
const NAMES_WITH_PRIVATE_IDS = [
  'switchBusiness',
  'restoreBusiness',
  'sendCampaign',
  'listSalonFreeTimes',
  'requestBooking',
  'cancelMyBooking',
];

test.each(NAMES_WITH_PRIVATE_IDS)("%s refuses another business's ids and writes nothing", async (name) => {
  const mutations = listForeignIdInputs(ownSalon.inputs[name], foreignSalon.inputs[name]);

  expect(await runMutations(name, mutations, isRefusal)).toEqual({ result: [], sideEffects: [] });
});

test.each(difference(CALLABLE_NAMES, ['requestCode', 'verifyCode']))('%s refuses a signed-out caller', async (name) => {
  expect(await callAs(name, undefined)).toEqual({ result: 'unauthenticated', sideEffects: [] });
});

test.each([
  ['sendCampaign', 'practitioner', 'permission_denied'],
  ['sendCampaign', 'removedMember', 'not_a_member'],
  ['readImportFile', 'manager', 'permission_denied'],
  ['readImportFile', 'removedMember', 'not_a_member'],
  ['switchBusiness', 'removedMember', 'not_a_member'],
])('%s refuses the %s with %s', async (name, alias, reason) => {
  expect(await callAs(name, ownSalon.getAuth(alias))).toEqual({ result: reason, sideEffects: [] });
});
