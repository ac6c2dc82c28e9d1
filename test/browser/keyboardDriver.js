const MAX_TAB_COUNT = 25;

function hasFocus(locator) {
  return locator.evaluate((element) => element === element.ownerDocument.activeElement);
}

/** Presses Tab until `locator` has the focus. Throws when it is more than MAX_TAB_COUNT stops away. */
export async function tabTo(locator) {
  for (let tabCount = 0; !(await hasFocus(locator)); tabCount += 1) {
    if (tabCount === MAX_TAB_COUNT) throw new Error(`${locator} is not focused after ${MAX_TAB_COUNT} Tab presses`);
    await locator.page().keyboard.press('Tab');
  }
}

/** Unlike `locator.press`, this reaches the control through the tab order. */
export async function pressWithKeyboard(locator, key = 'Enter') {
  await tabTo(locator);
  await locator.page().keyboard.press(key);
}
