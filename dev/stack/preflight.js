import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST, PORTS } from '../environment.js';

/** A problem with the machine, reported as one sentence without a stack trace. */
export class SetupError extends Error {}

const MISSING_PROGRAM_MESSAGES = {
  firebase: 'The Firebase CLI is not on PATH: install it with `npm install --global firebase-tools`.',
  java: 'Java is not on PATH: install a JDK, which the Firestore emulator needs.',
};

export async function assertProgramsInstalled() {
  for (const [program, message] of Object.entries(MISSING_PROGRAM_MESSAGES)) {
    if (!(await which(program, { nothrow: true }))) throw new SetupError(message);
  }
}

export async function assertPortsFree(portNames) {
  for (const portName of portNames) {
    const server = createServer().listen(PORTS[portName], HOST);
    try {
      await once(server, 'listening');
    } catch {
      throw new SetupError(`Port ${PORTS[portName]} (${portName}) is in use: stop the program that holds it.`);
    }
    await once(server.close(), 'close');
  }
}
