import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_ENVIRONMENT, PROJECT_ID } from './environment.js';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
const app = initializeApp({ projectId: PROJECT_ID });

export const db = getFirestore(app);
export const auth = getAuth(app);
