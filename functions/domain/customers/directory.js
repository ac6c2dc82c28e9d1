// The directory packs every customer's name and phone into a fixed number of documents, so that the app
// loads it in few reads and searches it locally.
import { normalizeSearchText, splitSearchTerms } from '../text.js';

export const DELETED_CUSTOMER_NAME = 'Deleted customer';
export const DIRECTORY_SHARD_COUNT = 32;

const PHONE_SEARCH_TEXT = /^[\d\s()+.-]+$/;

export function getShardId(customerId) {
  const checksum = [...customerId].reduce((total, character) => total + character.charCodeAt(0), 0);
  return String(checksum % DIRECTORY_SHARD_COUNT);
}

/** One string per customer decodes several times faster than a map. An E.164 phone has no space. */
export function packEntry({ name, phone }) {
  return `${phone ?? ''} ${name}`;
}

export function unpackShard(shard) {
  return Object.entries(shard.entries ?? {}).map(([id, packedEntry]) => {
    const separatorIndex = packedEntry.indexOf(' ');
    const name = packedEntry.slice(separatorIndex + 1);
    return { id, name, phone: packedEntry.slice(0, separatorIndex) || null, searchName: normalizeSearchText(name) };
  });
}

export function isPhoneSearch(searchText) {
  return PHONE_SEARCH_TEXT.test(searchText) && /\d/.test(searchText);
}

function createMatcher(searchText) {
  if (isPhoneSearch(searchText)) {
    const digits = searchText.replace(/\D/g, '');
    // E.164 has neither the trunk prefix 0 nor the international prefix 00.
    const significantDigits = digits.replace(/^0{1,2}/, '');
    return (entry) => entry.phone?.includes(significantDigits);
  }
  const terms = splitSearchTerms(searchText);
  return (entry) => terms.every((term) => entry.searchName.includes(term));
}

/** Stops scanning at the first `limit` matches. */
export function searchDirectory(entries, searchText, limit = Infinity) {
  const isMatch = createMatcher(searchText);
  const matches = [];
  for (const entry of entries) {
    if (matches.length === limit) break;
    if (isMatch(entry)) matches.push(entry);
  }
  return matches;
}
