import { text } from 'node:stream/consumers';

/** Downloads the CSV file behind the screen's Export button, and resolves to its lines. */
export async function downloadCsv(page) {
  await page.getByRole('button', { name: 'Export' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'CSV spreadsheet' }).click(),
  ]);
  return (await text(await download.createReadStream())).split('\r\n');
}
