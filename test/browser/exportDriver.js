import { readFile } from 'node:fs/promises';

const BYTE_ORDER_MARK = '\uFEFF';

/** Clicks the button called `buttonName`, and resolves to a Buffer of the file that it downloads. */
export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return readFile(await download.path());
}

/** Downloads the CSV file behind the screen's Export button, and resolves to its lines. */
export async function downloadCsv(page) {
  await page.getByRole('button', { name: 'Export' }).click();
  return String(await downloadFile(page, 'CSV spreadsheet'))
    .replace(BYTE_ORDER_MARK, '')
    .split('\r\n');
}
