import AsyncStorage from '@react-native-async-storage/async-storage';

const SALON_DATA_PREFIX = 'salon/';

export async function readStoredValue(key) {
  return JSON.parse(await AsyncStorage.getItem(key));
}

export function writeStoredValue(key, value) {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

/** A key for data that belongs to one session scope, and is erased on sign-out or loss of access. */
export function getSalonDataKey(scope, name) {
  return `${SALON_DATA_PREFIX}${scope}/${name}`;
}

/** Erases the salon data of every scope except `currentScope`, which is null when nobody has a business open. */
export async function eraseOtherSalonData(currentScope) {
  const keys = await AsyncStorage.getAllKeys();
  const isCurrent = (key) => currentScope !== null && key.startsWith(getSalonDataKey(currentScope, ''));
  const staleKeys = keys.filter((key) => key.startsWith(SALON_DATA_PREFIX) && !isCurrent(key));
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}
