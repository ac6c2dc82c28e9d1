import { auth, db } from './emulatorAdmin.js';
import { SERVER_SETTINGS } from './environment.js';

function createRecordingSender(channel, sentMessages) {
  return {
    async send(to, body, options = {}) {
      sentMessages.push({ channel, to, text: body, ...options });
      return { ok: true };
    },
  };
}

/**
 * Server dependencies for running handlers in this process against the emulators. The clock is `clock.now`;
 * messages and tasks are recorded in `sentMessages` and `queuedTasks`.
 */
export function createInProcessDependencies(now) {
  const clock = { now };
  const sentMessages = [];
  const queuedTasks = [];
  const dependencies = {
    db,
    auth,
    getNow: () => clock.now,
    senders: { email: createRecordingSender('email', sentMessages), sms: createRecordingSender('sms', sentMessages) },
    enqueueTask: async (name, data) => void queuedTasks.push({ name, data }),
    settings: SERVER_SETTINGS,
  };
  return { dependencies, clock, sentMessages, queuedTasks };
}
