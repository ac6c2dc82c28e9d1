// `npm run screenshots`: captures every screen case and its states. docs/development.md lists the options.
import { chromium, errors } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import pMap from 'p-map';
import { countBy, identity } from 'remeda';
import { createDemoSalon, findDemoSalon } from '../../dev/demo/demoSalon.js';
import { startBackend } from '../../dev/stack/backend.js';
import { getChromiumOptions } from '../../dev/stack/chromium.js';
import { runScript } from '../../dev/stack/runScript.js';
import { buildWebApp, serveWebApp } from '../../dev/stack/webBuild.js';
import { PHONE_VIEWPORT } from '../browser/viewports.js';
import { listSalonCaptures, listSignInCaptures } from './captures.js';
import { CREATE_SALON_BY_NAME } from './salons.js';

const SETTLE_DELAY_MS = 400;
const STEP_TIMEOUT_MS = 60_000;
const OPTIONAL_STEP_TIMEOUT_MS = 5_000;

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
    concurrency: { type: 'string', default: String(availableParallelism()) },
    attach: { type: 'boolean', default: false },
  },
});

/** Enlarges text but not layout, as a phone's text size setting does. Runs in the page. */
function scaleText(scale) {
  for (const { style } of document.getElementById('react-native-stylesheet').sheet.cssRules) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property].endsWith('px')) style[property] = `${parseFloat(style[property]) * scale}px`;
    }
  }
}

/** Resolves to false if an optional state's control is absent. */
async function tryEnterState(page, { enterState, isOptional }) {
  if (isOptional) page.setDefaultTimeout(OPTIONAL_STEP_TIMEOUT_MS);
  try {
    await enterState?.(page);
    return true;
  } catch (error) {
    if (isOptional && error instanceof errors.TimeoutError) return false;
    throw error;
  }
}

async function saveScreenshots(page, filePrefix) {
  await page.evaluate(scaleText, Number(options['text-scale']));
  for (const size of options.sizes.split(',')) {
    const [width, height] = size.split('x').map(Number);
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${filePrefix}.${size}.png`, timeout: STEP_TIMEOUT_MS });
  }
}

async function runCapture(browser, capture) {
  const filePrefix = `${options.output}/${capture.directory}/${capture.name}`;
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT, colorScheme: options.dark ? 'dark' : 'light' });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('console', (message) => message.type() === 'error' && console.error(`${filePrefix}: ${message.text()}`));
  try {
    await capture.openScreen(page);
    if (!(await tryEnterState(page, capture))) return 'absent';
    await saveScreenshots(page, filePrefix);
    return 'captured';
  } catch (error) {
    console.error(`${filePrefix}: ${error.message.split('\n')[0]}`);
    return 'failed';
  } finally {
    await page.evaluate(() => globalThis.stopAllListeners?.());
    await page.close();
  }
}

await runScript(async (onExit) => {
  if (!options.attach) await startBackend({ onExit });
  if (!process.env.SKIP_WEB_BUILD) await buildWebApp();
  await serveWebApp();
  const demoSalon = (await findDemoSalon()) ?? (await createDemoSalon());
  const browser = await chromium.launch(getChromiumOptions());
  onExit(() => browser.close());

  const captures = listSignInCaptures();
  const aliases = options['one-role'] ? null : options.as.split(',');
  for (const salonName of options.salons.split(',')) {
    const salon = await CREATE_SALON_BY_NAME[salonName](demoSalon);
    captures.push(...listSalonCaptures({ salonName, salon, demoSalon, aliases }));
  }

  const selectedCaptures = captures.filter(({ name }) => new RegExp(options.only).test(name));
  const concurrency = Number(options.concurrency);
  const outcomes = await pMap(selectedCaptures, (capture) => runCapture(browser, capture), { concurrency });
  console.log(`Wrote ${options.output}/:`, countBy(outcomes, identity()));
  if (outcomes.includes('failed')) throw new Error('Some captures failed');
});
