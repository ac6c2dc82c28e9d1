import { Refusal } from '../refusal.js';
import { findCategory } from './categories.js';
import { MAX_STORED_CATEGORIES } from './schemas.js';

/** Returns the record to store, and the category as it was, if `input` edits one. */
export function planCategory({ input, categories }) {
  const { id, name, countsAs, active } = input;
  const editableCategories = categories.filter((category) => !category.isSystem);
  const existing = editableCategories.find((category) => category.id === id);
  if (id && !existing) throw new Refusal('not_found', { collection: 'cashCategories', id });
  if (!id && editableCategories.length >= MAX_STORED_CATEGORIES) {
    throw new Refusal('too_many_categories', { limit: MAX_STORED_CATEGORIES });
  }

  const duplicate = findCategory(categories, name);
  if (duplicate && duplicate.id !== id) throw new Refusal('category_name_taken', { field: 'name' });
  return { existing, record: { name, countsAs, active: active ?? existing?.active ?? true } };
}
