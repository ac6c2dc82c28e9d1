// Builders for the `states` of a screen case. A step is `(page) => Promise`.

/** Clicks the first control with this role and name, in the topmost dialog or else on the screen. */
const click = (role, name) => (page) =>
  page.getByRole('main').or(page.getByRole('dialog')).last().getByRole(role, { name }).first().click();

export const clickButton = (name) => click('button', name);
export const clickRadio = (name) => click('radio', name);
export const clickSwitch = (name) => click('switch', name);

export const fillField = (label, text) => (page) => page.getByRole('textbox', { name: label }).fill(text);

export function chainSteps(...steps) {
  return async (page) => {
    for (const step of steps) await step(page);
  };
}
