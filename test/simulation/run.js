// `npm run simulate`: docs/correctness.md describes the options.
import { parseArgs } from 'node:util';
import pMap from 'p-map';
import { range } from 'remeda';
import { startBackend } from '../../dev/stack/backend.js';
import { SetupError } from '../../dev/stack/preflight.js';
import { runScript } from '../../dev/stack/runScript.js';
import { printSeedResult, printTotals } from './report.js';
import { simulateSeed } from './simulateSeed.js';

const OPTIONS = {
  seed: { type: 'string', default: '1' },
  seeds: { type: 'string', default: '1' },
  commands: { type: 'string', default: '250' },
  'check-every': { type: 'string', default: '250' },
  concurrency: { type: 'string', default: '4' },
  attach: { type: 'boolean', default: false },
};

function parseOptions() {
  const { values } = parseArgs({ options: OPTIONS });
  function parseInteger(name, min = 1) {
    const value = Number(values[name]);
    if (Number.isSafeInteger(value) && value >= min) return value;
    throw new SetupError(`--${name} must be an integer of at least ${min}, got ${values[name]}.`);
  }
  const firstSeed = parseInteger('seed', 0);
  return {
    seeds: range(firstSeed, firstSeed + parseInteger('seeds')),
    commandCount: parseInteger('commands'),
    checkInterval: parseInteger('check-every'),
    concurrency: parseInteger('concurrency'),
    shouldAttach: values.attach,
  };
}

await runScript(async (onExit) => {
  const { seeds, concurrency, shouldAttach, ...seedOptions } = parseOptions();
  if (!shouldAttach) await startBackend({ onExit });

  async function runSeed(seed) {
    const result = await simulateSeed({ ...seedOptions, seed });
    printSeedResult(result);
    return result;
  }
  const results = await pMap(seeds, runSeed, { concurrency });

  printTotals(results);
  const failedSeeds = results.filter((result) => result.violation).map((result) => result.seed);
  if (failedSeeds.length > 0) throw new Error(`Violations in seeds ${failedSeeds.join(', ')}`);
  console.log('No violations.');
});
