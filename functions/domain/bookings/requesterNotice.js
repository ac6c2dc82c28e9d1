import { formatEmailFooter } from '../business/businessText.js';
import { formatVisitTime } from './visitText.js';

const TEXT_BY_CHANGE = {
  confirmed: {
    subject: 'Your booking is confirmed',
    formatText: (visitText) => `${visitText} is confirmed. See you then!`,
  },
  moved: {
    subject: 'Your booking has a new time',
    formatText: (visitText) => `${visitText} replaces the time you had before.`,
  },
  declined: {
    subject: 'We cannot take your booking',
    formatText: (visitText) =>
      `${visitText} is not available after all. We are sorry, and hope you will choose another time.`,
  },
  cancelled: { subject: 'Your booking is cancelled', formatText: (visitText) => `${visitText} is cancelled.` },
  reopened: {
    subject: 'Your booking is waiting for confirmation',
    formatText: (visitText) =>
      `${visitText} is waiting for confirmation. Please ignore our last message; we will write again.`,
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

  const { subject, formatText } = TEXT_BY_CHANGE[change];
  const visitText = `${after.items.map((item) => item.name).join(' + ')} on ${formatVisitTime(after, business)}`;
  return {
    subject: `${subject}: ${business.name}`,
    text: `${formatText(visitText)}\n\n${formatEmailFooter(business)}`,
  };
}
