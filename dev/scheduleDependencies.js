import { sendCampaignChunk } from '../functions/campaigns/sendCampaignChunk.js';
import { sendReminders } from '../functions/campaigns/sendReminders.js';
import { runDailyJob } from '../functions/jobs/dailyJob.js';
import { auth, db } from './emulatorAdmin.js';
import { SERVER_SETTINGS } from './environment.js';
import { outboxSenders } from './outboxSenders.js';

const TASK_HANDLERS = { continueDailyJob: runDailyJob, sendCampaignChunk, sendReminders };

/** For the scheduled functions, which the emulators never trigger. They and their tasks run in this process. */
export const scheduleDependencies = {
  db,
  auth,
  getNow: Date.now,
  senders: outboxSenders,
  enqueueTask: (name, data) => TASK_HANDLERS[name](scheduleDependencies, data),
  settings: SERVER_SETTINGS,
};
