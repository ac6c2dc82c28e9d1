// Runs the daily job once on the running emulators, where schedules never fire. Its e-mails go to the outbox.
import { runDailyJob } from '../functions/jobs/dailyJob.js';
import { OUTBOX_URL } from './environment.js';
import { createInProcessDependencies } from './inProcessDependencies.js';
import { outboxSenders } from './outboxSenders.js';

const dependencies = {
  ...createInProcessDependencies(Date.now()).dependencies,
  senders: outboxSenders,
  enqueueTask: (_name, nextPage) => runDailyJob(dependencies, nextPage),
};

await runDailyJob(dependencies);
console.log(`The daily job has run. Any e-mails are at ${OUTBOX_URL}`);
