// `npm run screenshots`: captures every screen case and its states. docs/development.md lists the options.
import { chromium } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import pMap from 'p-map';
import { countBy, identity } from 'remeda';
import { createDemoSalon, findDemoSalon } from '../../dev/demo/demoSalon.js';
import { startBackend } from '../../dev/stack/backend.js';
import { getChromiumOptions } from '../../dev/stack/chromium.js';
import { runScript } from '../../dev/stack/runScript.js';
import { buildWebApp, serveWebApp } from '../../dev/stack/webBuild.js';
import { listSalonCaptures, listScenarioCaptures } from './captures.js';
import { runCapture } from './runCapture.js';
import { CREATE_SALON_BY_NAME } from './salons.js';

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '.' },
    salons: { type: 'string', default: Object.keys(CREATE_SALON_BY_NAME).join() },
    sizes: { type: 'string', default: '360x740,390x844,820x1180,1280x800' },
    as: { type: 'string', default: 'owner,manager,practitioner,doctor' },
    'one-role': { type: 'boolean', default: false },
    'text-scale': { type: 'string', default: '1' },
    dark: { type: 'boolean', default: false },
    output: { type: 'string', default: 'screenshots' },
    concurrency: { type: 'string', default: String(2 * availableParallelism()) },
    attach: { type: 'boolean', default: false },
  },
});
const settings = {
  outputDirectory: options.output,
  sizes: options.sizes.split(','),
  textScale: Number(options['text-scale']),
  isDark: options.dark,
};

await runScript(async (onExit) => {
  if (!options.attach) await startBackend({ onExit });
  if (!process.env.SKIP_WEB_BUILD) await buildWebApp();
  await serveWebApp();
  const demoSalon = (await findDemoSalon()) ?? (await createDemoSalon());
  const browser = await chromium.launch(getChromiumOptions());
  onExit(() => browser.close());

  const captures = listScenarioCaptures();
  const aliases = options['one-role'] ? null : options.as.split(',');
  for (const salonName of options.salons.split(',')) {
    const salon = await CREATE_SALON_BY_NAME[salonName](demoSalon);
    captures.push(...listSalonCaptures({ salonName, salon, demoSalon, aliases }));
  }

  const selectedCaptures = captures.filter(({ name }) => new RegExp(options.only).test(name));
  const concurrency = Number(options.concurrency);
  const session = { browser, idlePages: [], settings };
  const outcomes = await pMap(selectedCaptures, (capture) => runCapture(session, capture), { concurrency });
  console.log(`Wrote ${options.output}/:`, countBy(outcomes, identity()));
  if (outcomes.includes('failed')) throw new Error('Some captures failed');
});
