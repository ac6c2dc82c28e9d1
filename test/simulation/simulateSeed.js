import assert from 'node:assert';
import { listViolations } from './checks.js';
import { createIsolatedSalon } from './isolatedSalon.js';
import { createState } from './model/state.js';
import { createRandom } from './random.js';
import { getNextInstant, getScenario } from './scenarios.js';
import { sendOneCommand, STEPS } from './steps.js';

/** How often each command runs before the random steps, in this order. */
const SETUP_COUNTS = {
  saveBusiness: 1,
  saveProduct: 3,
  saveService: 3,
  saveCardTemplate: 4,
  saveVoucher: 1,
  saveCustomer: 4,
  saveStaff: 4,
};

async function createRun(seed) {
  const { startDay, typicalPrice, ...profile } = getScenario(seed);
  const salon = await createIsolatedSalon({ profile, now: Date.parse(startDay) });
  return {
    salon,
    state: createState({ timezone: profile.timezone, clock: salon.clock, staff: salon.staff }),
    random: createRandom(seed, typicalPrice),
    acceptedKeys: new Set(),
    acceptedOutcomes: [],
    refusedOutcomes: [],
    stepNames: [],
  };
}

function countCommands({ acceptedOutcomes, refusedOutcomes }) {
  return acceptedOutcomes.length + refusedOutcomes.length;
}

async function runSetup(run) {
  for (const [commandName, count] of Object.entries(SETUP_COUNTS)) {
    for (let index = 0; index < count; index++) await sendOneCommand(run, commandName);
  }
}

async function runStepsUntil(run, commandCount) {
  while (countCommands(run) < commandCount) {
    run.salon.clock.now = getNextInstant(run.state, run.random);
    const step = run.random.pickWeighted(STEPS);
    await step.execute(run);
    run.stepNames.push(step.name);
  }
}

function summarizeRun({ salon, acceptedOutcomes, refusedOutcomes, stepNames }) {
  const listNames = (outcomes) => outcomes.map(({ request }) => request.name);
  return {
    projectId: salon.projectId,
    acceptedNames: listNames(acceptedOutcomes),
    refusedNames: listNames(refusedOutcomes),
    stepNames,
  };
}

/**
 * Runs at least `commandCount` commands in a new business, and checks its books after every `checkInterval` of
 * them and at the end. Stops at the first `violation`, an Error, which is null otherwise. Resends are not counted.
 */
export async function simulateSeed({ seed, commandCount, checkInterval = commandCount }) {
  const run = await createRun(seed);
  try {
    await runSetup(run);
    do {
      await runStepsUntil(run, Math.min(commandCount, countCommands(run) + checkInterval));
      const violations = await listViolations(run);
      assert(violations.length === 0, violations.join('\n'));
    } while (countCommands(run) < commandCount);
    return { ...summarizeRun(run), seed, violation: null };
  } catch (violation) {
    return { ...summarizeRun(run), seed, violation };
  } finally {
    await run.salon.dependencies.db.terminate();
  }
}
