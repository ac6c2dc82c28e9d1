// A scenario is captured once, so it uses the values that are hardest to lay out.
export const LONG_NAME = 'Nguyễn Hoàng Phương-Featherstonehaugh of the Riverside Homes';
export const TEN_DIGIT_AMOUNT = 1_250_000_000;

/** Keeps each request for the command `commandName` from reaching the server, and never answers it. */
export function blockCommand(page, commandName) {
  return page.route('**/runCommand', async (route) => {
    if (route.request().postDataJSON().data.name !== commandName) await route.fallback();
  });
}

export function waitForDialog(page, title) {
  return page.getByRole('dialog', { name: title }).waitFor();
}
