import { chainSteps, clickButton } from './steps.js';

/** `file` is a path, or `{ name, mimeType, buffer }`. */
export async function uploadImportFile(page, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (await chooserPromise).setFiles(file);
}

/** Uploads the sample file called `fileName`, and waits for its preview. */
export async function chooseImportFile(page, fileName) {
  await uploadImportFile(page, `test/fixtures/imports/${fileName}`);
  await page.getByRole('heading', { name: 'Columns' }).waitFor({ timeout: 60_000 });
}

const openImportPreview = (page) => chooseImportFile(page, 'customers-split-names.csv');

async function runBookCheck(page) {
  await page.getByRole('button', { name: 'Start the check' }).click();
  await page.getByRole('button', { name: 'Check again' }).waitFor({ timeout: 60_000 });
}

export default [
  {
    route: 'Import',
    path: '/settings/import',
    readyText: 'Past imports',
    states: {
      preview: openImportPreview,
      column: chainSteps(openImportPreview, clickButton('Email Address')),
      undo: clickButton('Undo'),
      question: (page) => chooseImportFile(page, 'customers-unclear-dates.csv'),
    },
  },
  {
    route: 'Export',
    path: '/settings/export',
    readyText: 'The whole business',
    states: { customer: clickButton('Choose a customer') },
  },
  {
    route: 'Duplicates',
    path: '/settings/duplicates',
    readyText: 'Same name and phone',
    states: { merge: clickButton(/Same (name|phone)/) },
  },
  { route: 'BookCheck', path: '/settings/book-check', readyText: 'What is checked', states: { done: runBookCheck } },
];
