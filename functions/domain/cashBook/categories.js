import { sortBy, uniqueBy } from 'remeda';
import { PAYMENT_CATEGORIES } from '../posting/completePosting.js';

/** Names of the categories that commands post to. The owner cannot edit these. */
export const SYSTEM_CATEGORIES = {
  ...PAYMENT_CATEGORIES,
  salary: 'Salaries',
  tipsPaid: 'Tips paid out',
  stock: 'Stock purchases',
  transfer: 'Transfer',
  fee: 'Bank and card fees',
  opening: 'Opening balance',
  shortage: 'Cash shortage',
  surplus: 'Cash surplus',
};

const COUNTS_AS_BY_SYSTEM_ID = {
  salary: 'expense',
  stock: 'expense',
  fee: 'expense',
  shortage: 'expense',
  surplus: 'income',
};

const systemCategories = Object.entries(SYSTEM_CATEGORIES).map(([id, name]) => ({
  id,
  name,
  countsAs: COUNTS_AS_BY_SYSTEM_ID[id] ?? 'neither',
  active: true,
  isSystem: true,
}));

const defaultCategories = [
  { id: 'rent', name: 'Rent', countsAs: 'expense' },
  { id: 'utilities', name: 'Utilities', countsAs: 'expense' },
  { id: 'supplies', name: 'Supplies', countsAs: 'expense' },
  { id: 'laundry', name: 'Laundry', countsAs: 'expense' },
  { id: 'marketing', name: 'Marketing', countsAs: 'expense' },
  { id: 'repairs', name: 'Repairs', countsAs: 'expense' },
  { id: 'insurance', name: 'Insurance', countsAs: 'expense' },
  { id: 'refreshments', name: 'Refreshments', countsAs: 'expense' },
  { id: 'otherExpenses', name: 'Other expenses', countsAs: 'expense' },
  { id: 'roomHire', name: 'Room or chair hire', countsAs: 'income' },
  { id: 'otherIncome', name: 'Other income', countsAs: 'income' },
  { id: 'ownerMoney', name: "Owner's money", countsAs: 'neither' },
  // Profit already deducts the tax on each sale, so remitting it must not count again.
  { id: 'salesTax', name: 'Sales tax paid', countsAs: 'neither' },
].map((category) => ({ ...category, active: true }));

/** All categories by name, the system's last. A stored category replaces the default with the same id. */
export function listCategories(storedCategories) {
  const categories = uniqueBy([...systemCategories, ...storedCategories, ...defaultCategories], ({ id }) => id);
  return sortBy(
    categories,
    ({ isSystem = false }) => isSystem,
    ({ name }) => name.toLowerCase(),
  );
}

function normalizeName(name) {
  return name.normalize().toLowerCase();
}

export function findCategory(categories, name) {
  return categories.find((category) => normalizeName(category.name) === normalizeName(name));
}

/** Returns an entry's `category` and `countsAs`. An unlisted name counts by the direction of the money. */
export function classifyEntry({ type, category: name }, categories) {
  const category = findCategory(categories, name);
  if (category) return { category: category.name, countsAs: category.countsAs };
  return { category: name, countsAs: type === 'revenue' ? 'income' : 'expense' };
}
