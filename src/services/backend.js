import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import persistence from './authPersistence';

/** Creates the default Firebase app that every other service uses. An entry point calls it once, before rendering. */
export function initializeBackend(firebaseConfig) {
  const app = initializeApp(firebaseConfig);
  return { auth: initializeAuth(app, { persistence }), db: getFirestore(app), functions: getFunctions(app) };
}
