import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { createCallable } from '../pipeline/createCallable.js';
import { TASK_TIMEOUT_SECONDS } from './claimChunk.js';
import { handleUnsubscribe } from './handleUnsubscribe.js';
import { pollPendingMessages } from './pollPendingMessages.js';
import { sendCampaign } from './sendCampaign.js';
import { sendCampaignChunk } from './sendCampaignChunk.js';
import { sendReminders } from './sendReminders.js';

// `pollPendingMessages` enqueues unfinished work again, so the queue need not retry.
const TASK_OPTIONS = {
  retryConfig: { maxAttempts: 1 },
  rateLimits: { maxConcurrentDispatches: 10 },
  timeoutSeconds: TASK_TIMEOUT_SECONDS,
};

const POLL_OPTIONS = { schedule: 'every 10 minutes', timeoutSeconds: TASK_TIMEOUT_SECONDS };

export function createCampaignFunctions(dependencies) {
  return {
    sendCampaign: createCallable(dependencies, sendCampaign),
    sendCampaignChunk: onTaskDispatched(TASK_OPTIONS, ({ data }) => sendCampaignChunk(dependencies, data)),
    sendReminders: onTaskDispatched(TASK_OPTIONS, ({ data }) => sendReminders(dependencies, data)),
    pollPendingMessages: onSchedule(POLL_OPTIONS, () => pollPendingMessages(dependencies)),
    unsubscribe: onRequest((request, response) => handleUnsubscribe(dependencies, request, response)),
  };
}
