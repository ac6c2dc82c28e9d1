// The operator's tool. It runs with the project's own Application Default Credentials; see docs/subscription.md.
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { idSchema } from '../functions/domain/fieldSchemas.js';
import { planActivation, planExtension, planTermination } from '../functions/domain/subscription/changes.js';
import { formatDateTime } from '../functions/domain/time/timeText.js';
import { changeSubscription } from '../functions/jobs/changeSubscription.js';

const MAX_DAY_COUNT = 3660;

const USAGE = `Usage (N is from 1 to ${MAX_DAY_COUNT}):
  npm run subscription -- activate BUSINESS_ID --days N --project PROJECT_ID
  npm run subscription -- extend BUSINESS_ID --days N --project PROJECT_ID
  npm run subscription -- end BUSINESS_ID --project PROJECT_ID`;

const PLAN_BY_ACTION = { activate: planActivation, extend: planExtension, end: planTermination };

const MESSAGE_BY_REASON = {
  not_found: 'BUSINESS_ID matches no business in this project.',
  subscription_already_active: 'The subscription is already active; use "extend".',
  subscription_not_active: 'The business has no active subscription; use "activate" to start one.',
};

const argumentsSchema = z
  .object({
    action: z.enum(Object.keys(PLAN_BY_ACTION)),
    businessId: idSchema,
    projectId: z.string().min(1),
    dayCount: z.coerce.number().int().min(1).max(MAX_DAY_COUNT).optional(),
  })
  .refine(({ action, dayCount }) => (action === 'end' ? !dayCount : dayCount));

function parseArguments() {
  const options = { days: { type: 'string' }, project: { type: 'string' } };
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const [action, businessId] = positionals;
  const parsed = argumentsSchema.safeParse({ action, businessId, projectId: values.project, dayCount: values.days });
  if (!parsed.success) throw new Error(USAGE);
  return parsed.data;
}

try {
  const { action, businessId, projectId, dayCount } = parseArguments();
  const dependencies = { db: getFirestore(initializeApp({ projectId })), getNow: Date.now };
  const business = await changeSubscription(dependencies, { businessId, planChange: PLAN_BY_ACTION[action], dayCount });
  const endText = formatDateTime(business.subscriptionEndsAt, business.timezone);
  console.log(`${business.name}: status=${business.subscriptionStatus} end=${endText} (${business.timezone})`);
} catch (error) {
  console.error(MESSAGE_BY_REASON[error.reason] ?? error.message);
  process.exitCode = 1;
}
