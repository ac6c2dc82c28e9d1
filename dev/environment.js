export const PROJECT_ID = 'demo-bluebell';
export const HOST = '127.0.0.1';
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, app: 8081, outbox: 8025, smtp: 2525 };

export const APP_URL = `http://${HOST}:${PORTS.app}`;
export const OUTBOX_URL = `http://${HOST}:${PORTS.outbox}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
export const SERVER_SETTINGS = { appUrl: APP_URL, functionsUrl: FUNCTIONS_URL };

/** Points the Admin SDK at the emulators, and stops it from probing the cloud metadata address. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

/** Keeps the Expo and Firebase CLIs off the internet. */
export const CLI_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NO_UPDATE_NOTIFIER: '1',
  METADATA_SERVER_DETECTION: 'none',
};
