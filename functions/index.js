// The release entry. Parameters come from functions/.env.<project id>, and secrets from Secret Manager.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString, projectID, select } from 'firebase-functions/params';
import { mapValues } from 'remeda';
import { createFunctions } from './createFunctions.js';
import { enqueueTask } from './delivery/enqueueTask.js';
import { createSmsSender } from './delivery/smsSender.js';
import { createSmtpSender } from './delivery/smtpSender.js';

const REGION = 'us-central1';

const appUrl = defineString('APP_URL', { description: 'Address of the web app, for links in e-mails' });

const smtpParams = {
  host: defineString('SMTP_HOST'),
  port: defineInt('SMTP_PORT', { default: 587 }),
  from: defineString('SMTP_FROM', { description: 'For example: Bluebell <hello@example.com>' }),
  user: defineString('SMTP_USER'),
  password: defineSecret('SMTP_PASSWORD'),
};

const smsParams = {
  url: defineString('SMS_URL', { default: '', description: 'HTTPS address of the SMS gateway; blank disables SMS' }),
  authorization: defineSecret('SMS_AUTHORIZATION'),
  from: defineString('SMS_FROM', { default: 'Bluebell' }),
  format: defineString('SMS_FORMAT', { default: 'json', input: select(['json', 'form']) }),
  toField: defineString('SMS_TO_FIELD', { default: 'to' }),
  fromField: defineString('SMS_FROM_FIELD', { default: 'from' }),
  bodyField: defineString('SMS_BODY_FIELD', { default: 'body' }),
};

function readParams(params) {
  return mapValues(params, (param) => param.value());
}

function createConfiguredSmsSender() {
  const url = smsParams.url.value();
  if (!url) return null;
  if (!url.startsWith('https://')) throw new RangeError(`SMS_URL must start with https://, got ${url}`);
  return createSmsSender(readParams(smsParams));
}

initializeApp();
setGlobalOptions({ region: REGION, memory: '256MiB', secrets: [smtpParams.password, smsParams.authorization] });

// `senders` and `settings` are getters because parameters have no value while the CLI loads this file to deploy it.
const functions = createFunctions({
  db: getFirestore(),
  auth: getAuth(),
  getNow: Date.now,
  enqueueTask,
  get senders() {
    return {
      email: createSmtpSender({ ...readParams(smtpParams), requireTls: true }),
      sms: createConfiguredSmsSender(),
    };
  },
  get settings() {
    return { appUrl: appUrl.value(), functionsUrl: `https://${REGION}-${projectID.value()}.cloudfunctions.net` };
  },
});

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
} = functions;
