import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { initializeBackend } from '../../src/services/backend';
import { PORTS, PROJECT_ID } from '../environment';

export function connectToEmulators(host) {
  const { auth, db, functions } = initializeBackend({ projectId: PROJECT_ID, apiKey: 'emulator' });
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, host, PORTS.firestore);
  connectFunctionsEmulator(functions, host, PORTS.functions);
}
