import { listCategories } from '../../domain/cashBook/categories.js';
import { MAX_STORED_CATEGORIES } from '../../domain/cashBook/schemas.js';

export async function loadCategories(store) {
  return listCategories(await store.query({ collection: 'cashCategories', limit: MAX_STORED_CATEGORIES }));
}
