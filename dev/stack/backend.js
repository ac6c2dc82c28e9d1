import { HOST } from '../environment.js';
import { startOutbox } from '../outbox/server.js';
import { startEmulators } from './emulators.js';
import { assertPortsFree, assertProgramsInstalled } from './preflight.js';

/** Starts the emulators, the SMTP server and the outbox page. */
export async function startBackend({ dataDirectory, isLan = false, onExit }) {
  await assertProgramsInstalled();
  await assertPortsFree(['auth', 'firestore', 'functions', 'outbox', 'smtp']);
  await startOutbox({ httpHost: isLan ? '0.0.0.0' : HOST });
  await startEmulators({ dataDirectory, isLan, onExit });
}
