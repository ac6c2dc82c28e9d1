// Steps for the tests that cross several modules. Each works at phone and desk width.
import { addToCart } from './tillDriver.js';
import { PHONE_VIEWPORT } from './viewports.js';

function isPhone(page) {
  return page.viewportSize().width === PHONE_VIEWPORT.width;
}

export function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

function openSidebarItem(page, name) {
  return page.getByRole('navigation').getByRole('button', { name }).click();
}

/** A phone shows its tabs only when no screen covers them. */
export function openTab(page, name) {
  return isPhone(page) ? page.getByRole('tab', { name }).click() : openSidebarItem(page, name);
}

export async function openMenuItem(page, name) {
  if (!isPhone(page)) return openSidebarItem(page, name);
  await openTab(page, 'More');
  return clickButton(page, name);
}

export async function addCatalogItem(page, name) {
  if (isPhone(page)) return addToCart(page, name);
  await page.getByLabel('Search by name or SKU').fill(name);
  return clickButton(page.getByRole('region', { name: 'Catalogue' }), name);
}
