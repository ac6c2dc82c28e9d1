import { difference, fromKeys } from 'remeda';
import { DEFAULT_NOW } from '../../support/testSalon.js';
import { ACCEPTED_AFTER_EXPIRY, ALLOWED_ALIASES_BY_CASE, MEMBER_ALIASES } from './accessTable.js';
import { ACCEPTED, createFunctionClient, runDry } from './dryRun.js';
import { createCommandInputs } from './inputs/index.js';
import { addRemovedMember, createPopulatedSalon } from './populatedSalon.js';

const CASES = Object.entries(ALLOWED_ALIASES_BY_CASE);
const DENIED_CASES = CASES.map(([caseName, aliases]) => [caseName, difference(MEMBER_ALIASES, aliases)]).filter(
  ([, aliases]) => aliases.length > 0,
);

let salon;
let client;
beforeAll(async () => {
  salon = await createPopulatedSalon();
  client = createFunctionClient(salon);
  await addRemovedMember(salon);
});

/** The dry run's `result` is the outcome by alias. */
function runCaseAs(caseName, aliases) {
  const input = createCommandInputs(salon.ids)[caseName];
  const runAs = async (alias) => [alias, await client.runCase(caseName, input, alias)];
  return runDry(salon, async () => Object.fromEntries(await Promise.all(aliases.map(runAs))));
}

function buildRefusedRun(aliases, reason) {
  return { result: fromKeys(aliases, () => reason), sideEffects: [] };
}

describe('in the last millisecond of the trial', () => {
  beforeAll(() => salon.ref.update({ trialEndsAt: DEFAULT_NOW + 1 }));

  test.each(CASES)('%s is accepted from %j', async (caseName, aliases) => {
    const { result } = await runCaseAs(caseName, aliases);

    expect(result).toEqual(fromKeys(aliases, () => ACCEPTED));
  });

  test.each(DENIED_CASES)('%s is refused to %j', async (caseName, aliases) => {
    expect(await runCaseAs(caseName, aliases)).toEqual(buildRefusedRun(aliases, 'permission_denied'));
  });

  test.each(CASES)('%s is refused to a removed member', async (caseName) => {
    expect(await runCaseAs(caseName, ['removedMember'])).toEqual(buildRefusedRun(['removedMember'], 'not_a_member'));
  });
});

describe('after expiry', () => {
  beforeAll(() => salon.ref.update({ trialEndsAt: DEFAULT_NOW }));

  test.each(Object.entries(ACCEPTED_AFTER_EXPIRY))('%s is accepted', async (caseName, aliases) => {
    const { result } = await runCaseAs(caseName, aliases);

    expect(result).toEqual(fromKeys(aliases, () => ACCEPTED));
  });

  test.each(CASES.filter(([caseName]) => !ACCEPTED_AFTER_EXPIRY[caseName]))(
    '%s is refused',
    async (caseName, aliases) => {
      expect(await runCaseAs(caseName, aliases)).toEqual(buildRefusedRun(aliases, 'read_only'));
    },
  );
});
