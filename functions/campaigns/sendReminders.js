import { getSendQuota, releaseMessages, reserveMessages } from '../delivery/sendQuota.js';
import { getAddress } from '../domain/messages/contact.js';
import {
  chooseReminderChannel,
  composeReminder,
  getReminderHorizon,
  getReminderKey,
  isReminderDue,
} from '../domain/messages/reminders.js';
import { isReadOnly } from '../domain/subscription/status.js';
import { readBusinessSnapshot, runBusinessTransaction } from '../pipeline/BusinessStore.js';
import { loadServerContext } from '../pipeline/loadServerContext.js';

function isSendingReminders({ business, now }) {
  return Boolean(business.reminders) && !business.deletedAt && !isReadOnly(business, now);
}

async function listDueAppointments(context) {
  if (!isSendingReminders(context)) return [];
  const { store, business, now } = context;
  const appointments = await store.query({
    collection: 'appointments',
    where: [
      ['start', '>', now],
      ['start', '<=', getReminderHorizon(business, now)],
    ],
    select: ['start', 'status', 'customerId', 'reminderKey'],
  });
  return appointments.filter((appointment) => isReminderDue(appointment, business, now));
}

/** Marks the reminder as sent before it is, so that a second run cannot repeat it. Resolves to null if none is due. */
async function claimReminder(context, appointmentId, unavailableChannels) {
  const { dependencies, store, business, now, today } = context;
  const [appointment, quota] = await Promise.all([store.get('appointments', appointmentId), getSendQuota(context)]);
  if (!isSendingReminders(context) || !isReminderDue(appointment, business, now)) return null;

  const customer = await store.get('customers', appointment.customerId);
  const channel = chooseReminderChannel(customer, { business, now, isSmsAvailable: Boolean(dependencies.senders.sms) });
  if (!channel || unavailableChannels.has(channel) || quota.remainingCount === 0) return null;

  await reserveMessages(context, 1);
  store.update('appointments', appointmentId, { reminderKey: getReminderKey(appointment) });
  const message = composeReminder({ appointment, business, channel });
  return { ...message, channel, to: getAddress(customer, channel), replyTo: business.email, today };
}

/** Sends one business's reminders that are due now. If the provider is down, the next poll tries again. */
export async function sendReminders(dependencies, { businessId }) {
  const { db, senders } = dependencies;
  const appointments = await readBusinessSnapshot(db, businessId, async (store) =>
    listDueAppointments(await loadServerContext(dependencies, store)),
  );

  // Each call to a stalled provider lasts until its timeout, and a task that times out loses its claimed reminder.
  const unavailableChannels = new Set();
  for (const { id } of appointments) {
    const reminder = await runBusinessTransaction(db, businessId, async (store) =>
      claimReminder(await loadServerContext(dependencies, store), id, unavailableChannels),
    );
    if (!reminder) continue;

    const { channel, to, text, subject, replyTo, today } = reminder;
    const { error } = await senders[channel].send(to, text, { subject, replyTo });
    if (error !== 'unavailable') continue;
    unavailableChannels.add(channel);
    await runBusinessTransaction(db, businessId, (store) => {
      store.update('appointments', id, { reminderKey: null });
      releaseMessages({ store, today }, 1);
    });
  }
}
