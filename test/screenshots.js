// Captures the screen cases on the demo salon of a running backend, into screenshots/.
import { chromium } from '@playwright/test';
import { parseArgs } from 'node:util';
import { createDemoSalon, findDemoSalon } from '../dev/demo/demoSalon.js';
import { getChromiumOptions } from '../dev/stack/chromium.js';
import { runScript } from '../dev/stack/runScript.js';
import { buildWebApp, serveWebApp } from '../dev/stack/webBuild.js';
import { openSignedIn, waitForScreen } from './browser/appDriver.js';
import { getCasePath, SCREEN_CASES } from './screens/index.js';

const SETTLE_DELAY_MS = 500;

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '.' },
    sizes: { type: 'string', default: '390x844,1280x800' },
    dark: { type: 'boolean', default: false },
  },
});

async function captureSizes(page, name) {
  for (const size of options.sizes.split(',')) {
    const [width, height] = size.split('x').map(Number);
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}.${size}.png` });
  }
  console.log(`screenshots/${name}.*.png`);
}

async function captureCase(browser, salon, screenCase) {
  const path = await getCasePath(screenCase, salon);
  for (const [stateName, enterState] of [[], ...Object.entries(screenCase.states ?? {})]) {
    const name = [screenCase.name, stateName].filter(Boolean).join('-');
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      colorScheme: options.dark ? 'dark' : 'light',
    });
    page.on('console', (message) => message.type() === 'error' && console.error(`${name}: ${message.text()}`));
    try {
      await openSignedIn(page, salon, { path, as: screenCase.as });
      await waitForScreen(page, screenCase.readyText);
      await enterState?.(page);
    } catch (error) {
      console.error(`${name}: ${error.message}`);
    }
    await captureSizes(page, name);
    await page.close();
  }
}

await runScript(async (onExit) => {
  if (!process.env.SKIP_WEB_BUILD) await buildWebApp();
  await serveWebApp();
  const salon = (await findDemoSalon()) ?? (await createDemoSalon());
  const browser = await chromium.launch(getChromiumOptions());
  onExit(() => browser.close());
  for (const screenCase of SCREEN_CASES.filter(({ name }) => new RegExp(options.only).test(name))) {
    await captureCase(browser, salon, screenCase);
  }
});
