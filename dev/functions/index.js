// The dev entry: the release's functions and senders, pointed at the local outbox.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from '../../functions/createFunctions.js';
import { enqueueTask } from '../../functions/delivery/enqueueTask.js';
import { createSmsSender } from '../../functions/delivery/smsSender.js';
import { createSmtpSender } from '../../functions/delivery/smtpSender.js';
import { HOST, OUTBOX_URL, PORTS, PROJECT_ID, SERVER_SETTINGS } from '../environment.js';

export { simulateBilling } from './simulateBilling.js';

// Without `serviceAccountId`, enqueuing a task would ask Google Cloud's metadata server for one.
initializeApp({ projectId: PROJECT_ID, serviceAccountId: 'emulator@bluebell.example' });

export const {
  runCommand,
  requestCode,
  verifyCode,
  createBusiness,
  switchBusiness,
  listBusinesses,
  declineInvitation,
  requestDeletionCode,
  deleteAccount,
  deleteBusiness,
  restoreBusiness,
  listSalonServices,
  listSalonFreeTimes,
  requestBooking,
  listMyBookings,
  cancelMyBooking,
  sendCampaign,
  sendCampaignChunk,
  unsubscribe,
  pollPendingMessages,
  sendReminders,
  readImportFile,
  startDailyJob,
  continueDailyJob,
} = createFunctions({
  db: getFirestore(),
  auth: getAuth(),
  getNow: Date.now,
  enqueueTask,
  senders: {
    email: createSmtpSender({
      host: HOST,
      port: PORTS.smtp,
      from: 'Bluebell <hello@bluebell.example>',
      requireTls: false,
    }),
    sms: createSmsSender({ url: `${OUTBOX_URL}/sms`, authorization: 'none', from: 'Bluebell' }),
  },
  settings: SERVER_SETTINGS,
});
