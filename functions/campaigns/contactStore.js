// `campaignContacts` packs what an audience needs of every customer into the same shards as the directory. It has no
// field that a visit or a sale changes, so the till never writes to it.
import { times } from 'remeda';
import { writeShardEntries } from '../commands/customers/writeShardEntries.js';
import { DIRECTORY_SHARD_COUNT } from '../domain/customers/directory.js';

export const CONTACT_SHARD_IDS = times(DIRECTORY_SHARD_COUNT, String);

function packContact({ name, phone, email, marketingOptIn, birthMonth, createdAt }) {
  return JSON.stringify([name, phone, email, marketingOptIn, birthMonth, createdAt]);
}

function unpackContact([id, packedContact]) {
  const [name, phone, email, marketingOptIn, birthMonth, createdAt] = JSON.parse(packedContact);
  return { id, name, phone, email, marketingOptIn, birthMonth, createdAt };
}

export function writeContacts(store, customers) {
  writeShardEntries(store, customers, { collection: 'campaignContacts', packEntry: packContact });
}

/** Resolves to the contact of every customer who is not deleted, ordered by id. */
export async function loadContacts(store) {
  const shards = await Promise.all(CONTACT_SHARD_IDS.map((shardId) => store.get('campaignContacts', shardId)));
  const contacts = shards.flatMap((shard) => Object.entries(shard?.entries ?? {}).map(unpackContact));
  return contacts.sort((first, second) => (first.id < second.id ? -1 : 1));
}
