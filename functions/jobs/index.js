import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { runDailyJob } from './dailyJob.js';

const TIMEOUT_SECONDS = 540;

export function createJobFunctions(dependencies) {
  return {
    startDailyJob: onSchedule(
      { schedule: 'every day 12:00', timeZone: 'UTC', retryCount: 3, timeoutSeconds: TIMEOUT_SECONDS },
      () => runDailyJob(dependencies),
    ),
    continueDailyJob: onTaskDispatched(
      { retryConfig: { maxAttempts: 3 }, rateLimits: { maxConcurrentDispatches: 4 }, timeoutSeconds: TIMEOUT_SECONDS },
      ({ data }) => runDailyJob(dependencies, data),
    ),
  };
}
