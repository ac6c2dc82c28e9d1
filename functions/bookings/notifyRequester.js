import { reserveMessages } from '../delivery/sendQuota.js';
import { composeRequesterNotice } from '../domain/bookings/requesterNotice.js';

// A reached send limit must not refuse the change to the booking.
async function tryReserveMessage(context) {
  try {
    await reserveMessages(context, 1);
    return true;
  } catch (error) {
    if (error.reason === 'send_limit_reached') return false;
    throw error;
  }
}

/**
 * E-mails the customer after the commit when staff confirm, move or cancel an online booking, and adds
 * `isRequesterNotified` to the command's result. `before` is null for a new appointment.
 */
export async function notifyRequester(context, { before, after }) {
  const { store, business, caller, dependencies, afterCommit } = context;
  const isChangedByStaff = caller.id !== null;
  if (before?.source !== 'customer_app' || !isChangedByStaff) return;
  const notice = composeRequesterNotice({ before, after, business });
  if (!notice) return;

  const { email } = await store.get('customers', after.customerId);
  const canSend = Boolean(email) && (await tryReserveMessage(context));
  afterCommit(async () => {
    if (!canSend) return { isRequesterNotified: false };
    const options = { subject: notice.subject, replyTo: business.email };
    const { ok } = await dependencies.senders.email.send(email, notice.text, options);
    return { isRequesterNotified: ok };
  });
}
