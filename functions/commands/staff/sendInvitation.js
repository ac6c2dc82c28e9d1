import { reserveMessages } from '../../delivery/sendQuota.js';
import { composeInvitationEmail } from '../../domain/auth/emails.js';

/**
 * Mails `member.email` after the commit, and adds `isInvitationSent` to the command's result. The invitation itself
 * is the staff record with `invitationStatus: 'pending'`, so it can be accepted even if the mail fails.
 */
export async function sendInvitation(context, member) {
  const { dependencies, business, caller, afterCommit } = context;
  await reserveMessages(context, 1);

  afterCommit(async () => {
    const { senders, settings } = dependencies;
    const { subject, text } = composeInvitationEmail({ business, inviter: caller, member, appUrl: settings.appUrl });
    const { ok } = await senders.email.send(member.email, text, { subject, replyTo: business.email });
    return { isInvitationSent: ok };
  });
}
