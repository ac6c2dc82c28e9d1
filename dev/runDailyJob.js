// Runs the daily job once on the running emulators.
import { runDailyJob } from '../functions/jobs/dailyJob.js';
import { OUTBOX_URL } from './environment.js';
import { scheduleDependencies } from './scheduleDependencies.js';

await runDailyJob(scheduleDependencies);
console.log(`The daily job has run. Any e-mails are at ${OUTBOX_URL}`);
