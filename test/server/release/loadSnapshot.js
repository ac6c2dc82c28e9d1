import { readFile } from 'node:fs/promises';
import { db } from '../../../dev/emulatorAdmin.js';
import { createSalonClient } from '../../../dev/salonClient.js';

/**
 * Copies a snapshot file, `{ businessId, business, collections: { name: { id: record } } }`, into a new business.
 * Resolves to a salon client that runs commands as the snapshot's owner.
 */
export async function loadSnapshot(filePath, { now }) {
  const businessRef = db.collection('businesses').doc();
  const json = await readFile(filePath, 'utf8');
  const { business, collections } = JSON.parse(json.replaceAll(JSON.parse(json).businessId, businessRef.id));

  const batch = db.batch().create(businessRef, business);
  for (const [collection, recordsById] of Object.entries(collections)) {
    for (const [id, record] of Object.entries(recordsById)) {
      batch.create(businessRef.collection(collection).doc(id), record);
    }
  }
  await batch.commit();

  const [ownerId, owner] = Object.entries(collections.staff).find(([, member]) => member.role === 'owner');
  return createSalonClient({ businessId: businessRef.id, staff: { owner: { ...owner, id: ownerId } }, now });
}
