import assert from 'node:assert';
import { generateRequest } from './generators/index.js';
import { recordOutcomes, sendRequest } from './requests.js';

const RECENT_OUTCOME_COUNT = 20;

function assertSameResult(original, repeated) {
  const [expected, actual] = [original, repeated].map(({ result, refusal }) =>
    JSON.stringify(result ?? refusal.reason),
  );
  assert.equal(actual, expected, `Resend of ${original.request.name}: expected ${expected}, got ${actual}`);
}

function resolveCheckout(run, { key, callerId }) {
  return sendRequest(run, { name: 'resolveCheckout', input: { checkoutKey: key }, callerId, key: `${key}-resolve` });
}

export async function sendOneCommand(run, commandName) {
  await recordOutcomes(run, [await sendRequest(run, generateRequest(run.state, run.random, commandName))]);
}

/** Several tills act on the same state at once. Two of them may submit the same input. */
async function sendBurst(run) {
  const { state, random } = run;
  const requests = random.nextArray(2, 3, () => generateRequest(state, random));
  if (random.nextBoolean()) requests.push({ ...requests[0], key: random.nextName('key') });
  await recordOutcomes(run, await Promise.all(requests.map((request) => sendRequest(run, request))));
}

/** The client times out and resends while the first request is still running. */
async function sendTwiceAtOnce(run) {
  const request = generateRequest(run.state, run.random);
  const [first, second] = await Promise.all([sendRequest(run, request), sendRequest(run, request)]);
  assertSameResult(first, second);
  await recordOutcomes(run, [first]);
}

/** The reply is lost. A till asks what became of its checkout; any other screen resends. */
async function loseReply(run) {
  const request = generateRequest(run.state, run.random);
  const lostOutcome = await sendRequest(run, request);
  const isCharged = request.name === 'checkout' && lostOutcome.result;
  assertSameResult(lostOutcome, await (isCharged ? resolveCheckout(run, request) : sendRequest(run, request)));
  await recordOutcomes(run, [lostOutcome]);
}

/** A checkout arrives after its till was told that it had not been charged. */
async function delayCheckout(run) {
  const request = generateRequest(run.state, run.random, 'checkout');
  const { result } = await resolveCheckout(run, request);
  assert.equal(result.id, null, `resolveCheckout found an invoice for the unsent key=${request.key}`);
  const { refusal } = await sendRequest(run, request);
  assert(refusal, `Expected a refusal of the checkout with the resolved key=${request.key}`);
}

/** An earlier request arrives again, possibly months later. */
async function resendOldRequest(run) {
  const original = run.random.pickOne(run.acceptedOutcomes);
  assertSameResult(original, await sendRequest(run, original.request));
}

/** A screen with stale data submits what was done recently, under a new key. The model has no late clock events. */
async function sendStaleInput(run) {
  const outcomes = run.acceptedOutcomes.filter(({ request }) => request.name !== 'recordClockEvent');
  const { request } = run.random.pickOne(outcomes.slice(-RECENT_OUTCOME_COUNT));
  await recordOutcomes(run, [await sendRequest(run, { ...request, key: run.random.nextName('key') })]);
}

export const STEPS = [
  { name: 'single command', weight: 87, execute: sendOneCommand },
  { name: 'burst', weight: 2, execute: sendBurst },
  { name: 'concurrent resend', weight: 0.5, execute: sendTwiceAtOnce },
  { name: 'lost reply', weight: 3, execute: loseReply },
  { name: 'delayed checkout', weight: 1, execute: delayCheckout },
  { name: 'late resend', weight: 2.5, execute: resendOldRequest },
  { name: 'stale input', weight: 4, execute: sendStaleInput },
];
