import { RESTORE_PERIOD_DAYS } from '../business/deletion.js';
import { CODE_LIFETIME_MINUTES } from './codeState.js';

const TEXT_BY_PURPOSE = {
  sign_in: {
    subject: 'Your Bluebell sign-in code',
    instruction: 'Enter this code to sign in to Bluebell:',
  },
  delete_account: {
    subject: 'Confirm deleting your Bluebell account',
    instruction: 'Enter this code to delete your Bluebell account. This cannot be undone.',
  },
  delete_business: {
    subject: 'Confirm deleting your business on Bluebell',
    instruction: `Enter this code to delete your business. You can restore it for ${RESTORE_PERIOD_DAYS} days.`,
  },
};

export function composeCodeEmail({ code, purpose }) {
  const { subject, instruction } = TEXT_BY_PURPOSE[purpose];
  const paragraphs = [
    instruction,
    code,
    `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Never share it. If you did not ask for it, ignore this e-mail.`,
  ];
  return { subject, text: paragraphs.join('\n\n') };
}

export function composeInvitationEmail({ business, inviter, member, appUrl }) {
  const paragraphs = [
    `Hello ${member.name},`,
    `${inviter.name} has invited you to join ${business.name} on Bluebell.`,
    `Open Bluebell and sign in with ${member.email}. We will e-mail you a code, and you can then accept or decline.`,
    appUrl,
  ];
  return { subject: `Join ${business.name} on Bluebell`, text: paragraphs.join('\n\n') };
}
