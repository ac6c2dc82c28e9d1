import { joinCaption } from '@bluebell/functions/domain/text';
import { capitalize } from 'remeda';
import { showToast } from '../../../store/feedback';

const BADGE_BY_INVITATION_STATUS = {
  pending: { label: 'Invitation pending', hue: 'orange' },
  declined: { label: 'Declined', hue: 'red' },
};

export function describeRole({ role, isDoctor }) {
  return joinCaption(capitalize(role), isDoctor && 'Doctor');
}

/** Returns null for an active member who can sign in. */
export function getAccessBadge({ active, userId, invitationStatus }) {
  if (!active) return { label: 'Deactivated', hue: 'grey' };
  if (userId) return null;
  return BADGE_BY_INVITATION_STATUS[invitationStatus] ?? { label: 'No sign-in', hue: 'grey' };
}

export function showInvitationToast({ isInvitationSent }, email) {
  if (isInvitationSent) showToast(`Invitation sent to ${email}`);
  else showToast(`The e-mail did not go out. They can still sign in with ${email} and accept.`, { isError: true });
}
