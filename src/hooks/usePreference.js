import { useState } from 'react';
import { useSelector } from 'react-redux';
import { savePreferences } from '../services/preferences';
import { PREFERENCES_QUERY } from '../services/queries/session';
import { selectUser } from '../store/sessionSlice';
import useLiveQuery from './useLiveQuery';

/** Like useState, for a choice that follows the user across devices. firestore.rules lists the allowed names. */
export default function usePreference(name, defaultValue) {
  const { uid } = useSelector(selectUser);
  const storedValue = useLiveQuery(PREFERENCES_QUERY).data?.[name];
  const [localValue, setLocalValue] = useState();

  function setValue(value) {
    setLocalValue(value);
    savePreferences(uid, { [name]: value }).catch((error) => console.warn(`Saving preference ${name} failed`, error));
  }

  return [localValue ?? storedValue ?? defaultValue, setValue];
}
