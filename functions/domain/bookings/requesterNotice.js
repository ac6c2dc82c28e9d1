import { formatEmailFooter } from '../business/businessText.js';
import { formatVisitTime } from './visitText.js';

const TEXT_BY_CHANGE = {
  confirmed: { subject: 'Your booking is confirmed', describe: (visit) => `${visit} is confirmed. See you then!` },
  moved: { subject: 'Your booking has a new time', describe: (visit) => `${visit} replaces the time you had before.` },
  declined: {
    subject: 'We cannot take your booking',
    describe: (visit) => `${visit} is not available after all. We are sorry, and hope you will choose another time.`,
  },
  cancelled: { subject: 'Your booking is cancelled', describe: (visit) => `${visit} is cancelled.` },
  reopened: {
    subject: 'Your booking is waiting for confirmation',
    describe: (visit) => `${visit} is waiting for confirmation. Please ignore our last message; we will write again.`,
  },
};

function getChange(before, after) {
  if (before.status === after.status) return before.start === after.start ? null : 'moved';
  if (after.status === 'cancelled') return before.status === 'requested' ? 'declined' : 'cancelled';
  if (after.status === 'confirmed' && ['requested', 'cancelled'].includes(before.status)) return 'confirmed';
  return after.status === 'requested' ? 'reopened' : null;
}

/** Returns `{ subject, text }` for a change to an online booking, or null for one such as a check-in. */
export function composeRequesterNotice({ before, after, business }) {
  const change = getChange(before, after);
  if (!change) return null;

  const { subject, describe } = TEXT_BY_CHANGE[change];
  const visit = `${after.items.map((item) => item.name).join(' + ')} on ${formatVisitTime(after, business)}`;
  return { subject: `${subject}: ${business.name}`, text: `${describe(visit)}\n\n${formatEmailFooter(business)}` };
}
