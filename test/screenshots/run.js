// `npm run screenshots`: captures every screen case and its states. docs/development.md lists the options.
import { chromium } from '@playwright/test';
import { parseArgs } from 'node:util';
import { createDemoSalon, findDemoSalon } from '../../dev/demo/demoSalon.js';
import { startBackend } from '../../dev/stack/backend.js';
import { getChromiumOptions } from '../../dev/stack/chromium.js';
import { runScript } from '../../dev/stack/runScript.js';
import { buildWebApp, serveWebApp } from '../../dev/stack/webBuild.js';
import { openSignedIn, waitForScreen } from '../browser/appDriver.js';
import { OPEN_SIGN_IN_STEP_BY_NAME } from '../browser/signInSteps.js';
import { PHONE_VIEWPORT } from '../browser/viewports.js';
import { getCasePath, SCREEN_CASES } from '../screens/index.js';
import { CREATE_SALON_BY_NAME } from './salons.js';

const SETTLE_DELAY_MS = 400;
const STEP_TIMEOUT_MS = 15_000;

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '.' },
    salons: { type: 'string', default: Object.keys(CREATE_SALON_BY_NAME).join() },
    sizes: { type: 'string', default: '360x740,390x844,820x1180,1280x800' },
    as: { type: 'string' },
    'text-scale': { type: 'string', default: '1' },
    'skip-states': { type: 'boolean', default: false },
    dark: { type: 'boolean', default: false },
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

async function capturePage(browser, filePrefix, preparePage) {
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT, colorScheme: options.dark ? 'dark' : 'light' });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('console', (message) => message.type() === 'error' && console.error(`${filePrefix}: ${message.text()}`));
  await preparePage(page).catch((error) => console.error(`${filePrefix}: ${error.message.split('\n')[0]}`));
  await page.evaluate(scaleText, Number(options['text-scale']));

  for (const size of options.sizes.split(',')) {
    const [width, height] = size.split('x').map(Number);
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${filePrefix}.${size}.png` });
  }
  await page.close();
}

async function captureCase(browser, { salonName, salon, demoSalon }, screenCase) {
  const isEmpty = salonName === 'empty';
  // A computed path leads to a record, and the empty salon has none.
  if (isEmpty && typeof screenCase.path === 'function') return;
  const path = await getCasePath(screenCase, demoSalon);
  const states = isEmpty || options['skip-states'] ? [] : Object.entries(screenCase.states ?? {});

  for (const [stateName, enterState] of [[], ...states]) {
    const fileName = [screenCase.name, stateName, options.as].filter(Boolean).join('-');
    await capturePage(browser, `screenshots/${salonName}/${fileName}`, async (page) => {
      await openSignedIn(page, salon, { path, as: options.as ?? screenCase.as });
      await waitForScreen(page, salonName === 'demo' && !options.as ? screenCase.readyText : /\w/);
      await enterState?.(page);
    });
  }
}

await runScript(async (onExit) => {
  if (!options.attach) await startBackend({ onExit });
  if (!process.env.SKIP_WEB_BUILD) await buildWebApp();
  await serveWebApp();
  const demoSalon = (await findDemoSalon()) ?? (await createDemoSalon());
  const browser = await chromium.launch(getChromiumOptions());
  onExit(() => browser.close());

  const namePattern = new RegExp(options.only);
  for (const [name, openStep] of Object.entries(OPEN_SIGN_IN_STEP_BY_NAME)) {
    if (namePattern.test(name)) await capturePage(browser, `screenshots/sign-in/${name}`, openStep);
  }
  for (const salonName of options.salons.split(',')) {
    const salon = await CREATE_SALON_BY_NAME[salonName](demoSalon);
    for (const screenCase of SCREEN_CASES.filter(({ name }) => namePattern.test(name))) {
      await captureCase(browser, { salonName, salon, demoSalon }, screenCase);
    }
    console.log(`Wrote screenshots/${salonName}/`);
  }
});
