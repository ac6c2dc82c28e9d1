import { formatLicenceExpiry, getLicenceStatus } from '@bluebell/functions/domain/clinical/licenceStatus';

const BADGE_BY_STATUS = {
  missing: { label: 'No licence', hue: 'red' },
  valid: { label: 'Licensed', hue: 'green' },
  first_warning: { label: 'Renew soon', hue: 'yellow' },
  final_warning: { label: 'Renew now', hue: 'red' },
  expired: { label: 'Licence ended', hue: 'red' },
};

export function getLicenceBadge(licence, today) {
  return BADGE_BY_STATUS[getLicenceStatus(licence, today)];
}

/** Returns the props of a Notice about `doctor`'s licence, or null when it needs no attention. */
export function getLicenceNotice({ id, name, licence }, { viewerId, canManage, today }) {
  const status = getLicenceStatus(licence, today);
  if (status === 'valid') return null;

  const isOwnLicence = id === viewerId;
  const subject = isOwnLicence ? 'Your licence' : `The licence of ${name}`;
  const problem = `${subject} ${licence ? formatLicenceExpiry(licence, today) : 'is not on file'}.`;
  const isBlocking = status === 'missing' || status === 'expired';
  const sentences = [
    problem,
    isBlocking && 'Clinical services need a valid one.',
    isOwnLicence && !canManage && `Ask the owner to record ${licence ? 'its renewal' : 'it'}.`,
  ];
  return { message: sentences.filter(Boolean).join(' '), hue: BADGE_BY_STATUS[status].hue, icon: 'ribbon' };
}
