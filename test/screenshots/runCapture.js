import { errors } from '@playwright/test';
import { APP_URL } from '../../dev/environment.js';
import { waitForLoadingToEnd, waitForQueries } from '../browser/appDriver.js';
import { PHONE_VIEWPORT } from '../browser/viewports.js';

const SETTLE_DELAY_MS = 400;
const STEP_TIMEOUT_MS = 60_000;
const OPTIONAL_STEP_TIMEOUT_MS = 5_000;

/** Enlarges text but not layout, as a phone's text size setting does. Runs in the page. */
function scaleText(scale) {
  for (const { style } of document.getElementById('react-native-stylesheet').sheet.cssRules) {
    for (const property of ['fontSize', 'lineHeight']) {
      // A `calc()` value does not end in px, so a reused page is not scaled twice.
      if (style?.[property].endsWith('px')) style[property] = `calc(${style[property]} * ${scale})`;
    }
  }
}

async function openPage(browser, { isDark }) {
  const page = await browser.newPage({ colorScheme: isDark ? 'dark' : 'light' });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('console', (message) => message.type() === 'error' && console.error(`${page.url()}: ${message.text()}`));
  await page.goto(APP_URL);
  return page;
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
  } finally {
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
  }
}

async function saveScreenshots(page, filePrefix, { sizes, textScale }) {
  await waitForQueries(page);
  await waitForLoadingToEnd(page);
  await page.evaluate(scaleText, textScale);
  for (const size of sizes) {
    const [width, height] = size.split('x').map(Number);
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${filePrefix}.${size}.png` });
  }
}

/** Resolves to `captured`, `absent` or `failed`. Reuses one of `idlePages`, because a page load costs the most. */
export async function runCapture({ browser, idlePages, settings }, capture) {
  const filePrefix = `${settings.outputDirectory}/${capture.directory}/${capture.name}`;
  const idlePage = capture.needsOwnPage ? undefined : idlePages.pop();
  const page = idlePage ?? (await openPage(browser, settings));
  try {
    await page.setViewportSize(PHONE_VIEWPORT);
    await capture.openScreen(page);
    const isPresent = await tryEnterState(page, capture);
    if (isPresent) await saveScreenshots(page, filePrefix, settings);
    if (capture.needsOwnPage) await page.close();
    else idlePages.push(page);
    return isPresent ? 'captured' : 'absent';
  } catch (error) {
    console.error(`${filePrefix}: ${error.message.split('\n')[0]}`);
    await page.close();
    return 'failed';
  }
}
