// Clock events that the server has not recorded yet. They are stored outside the salon data, which sign-out erases,
// and under one key each, so that two browser tabs cannot overwrite each other's events.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { sortBy } from 'remeda';
import { readStoredValue, writeStoredValue } from './deviceStorage';

function getStorageKey({ staffId, key }) {
  return `clockQueue/${staffId}/${key}`;
}

export function saveClockEvent(event) {
  return writeStoredValue(getStorageKey(event), event);
}

export function deleteClockEvent(event) {
  return AsyncStorage.removeItem(getStorageKey(event));
}

/** Resolves to one member's events, in the order in which they were made. */
export async function loadClockEvents(staffId) {
  const keyPrefix = getStorageKey({ staffId, key: '' });
  const storageKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const events = await Promise.all(storageKeys.map(readStoredValue));
  return sortBy(events.filter(Boolean), (event) => event.sequence);
}
