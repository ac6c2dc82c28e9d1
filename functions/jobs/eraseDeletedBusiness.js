import { getErasureTime } from '../domain/business/deletion.js';
import { getBusinessRef } from '../pipeline/BusinessStore.js';

/** Deletes the business document last, so that the next run resumes an interrupted erasure. */
export async function eraseDeletedBusiness({ db, getNow }, business) {
  if (getNow() < getErasureTime(business)) return;
  const businessRef = getBusinessRef(db, business.id);
  for (const collectionRef of await businessRef.listCollections()) await db.recursiveDelete(collectionRef);
  await businessRef.delete();
}
