import { doc, getFirestore, setDoc } from 'firebase/firestore';

export function savePreferences(uid, preferences) {
  return setDoc(doc(getFirestore(), 'users', uid), preferences, { merge: true });
}
