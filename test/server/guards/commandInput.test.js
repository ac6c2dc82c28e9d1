import { ALLOWED_ALIASES_BY_CASE } from './accessTable.js';
import { ACCEPTED, createFunctionClient, isRefusal, runDry } from './dryRun.js';
import { createCommandInputs } from './inputs/index.js';
import { listForeignIdInputs, listMalformedInputs, listNullFieldInputs, listUnexpectedOutcomes } from './mutations.js';
import { createPopulatedSalon } from './populatedSalon.js';

let salon;
let client;
let inputs;
let foreignInputs;
beforeAll(async () => {
  const salons = await Promise.all([createPopulatedSalon(), createPopulatedSalon()]);
  [salon] = salons;
  [inputs, foreignInputs] = salons.map(({ ids }) => createCommandInputs(ids));
  client = createFunctionClient(salon);
});

test('a dry run reports the writes of an accepted command', async () => {
  const { sideEffects } = await runDry(salon, () => client.runCase('deleteRoom', inputs.deleteRoom, 'owner'));

  expect(sideEffects).toContain(`businesses/${salon.id}/rooms/${salon.ids.room}`);
});

describe.each(Object.entries(ALLOWED_ALIASES_BY_CASE))('%s', (caseName, [alias]) => {
  const sendInput = (input) => client.runCase(caseName, input, alias);
  const runMutations = (mutations, isExpected) =>
    runDry(salon, () => listUnexpectedOutcomes(mutations, sendInput, isExpected));

  test('refuses malformed input and writes nothing', async () => {
    const mutations = listMalformedInputs(inputs[caseName]);

    expect(await runMutations(mutations, isRefusal)).toEqual({ result: [], sideEffects: [] });
  });

  test("refuses another business's ids and writes nothing", async () => {
    const mutations = listForeignIdInputs(inputs[caseName], foreignInputs[caseName]);

    expect(await runMutations(mutations, isRefusal)).toEqual({ result: [], sideEffects: [] });
  });

  test('handles null in any field without an internal error', async () => {
    const isHandled = (outcome) => outcome === ACCEPTED || isRefusal(outcome);

    const { result } = await runMutations(listNullFieldInputs(inputs[caseName]), isHandled);

    expect(result).toEqual([]);
  });
});
