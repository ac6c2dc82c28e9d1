import { Refusal } from '../refusal.js';

/** `profile` is null until one is saved. The expiry date includes its whole day. */
function hasValidLicence(profile, day) {
  return Boolean(profile?.licence) && day <= profile.licence.expiresAt;
}

function findViolation({ service, member, profile, day }) {
  if (!service.isClinical) return null;
  if (!member?.isDoctor) return 'doctor_required';
  return hasValidLicence(profile, day) ? null : 'licence_not_valid';
}

/** True when `member` is a doctor whose licence is all that keeps them from `service` on `day`. */
export function lacksRequiredLicence({ service, member, profile, day }) {
  return findViolation({ service, member, profile, day }) === 'licence_not_valid';
}

/** The clinical rule, which has no override: a clinical service needs a doctor who is licensed on `day`. */
export function assertCanPerform({ service, member, profile, day }) {
  const reason = findViolation({ service, member, profile, day });
  if (!reason) return;
  throw new Refusal(reason, {
    serviceName: service.name,
    staffName: member?.name ?? null,
    expiresAt: profile?.licence?.expiresAt ?? null,
  });
}

/** Whether to offer `member` for `service`: the clinical rule, plus the profile's services (empty means all). */
export function canPerform({ service, member, profile, day }) {
  const serviceIds = profile?.serviceIds ?? [];
  const isListed = serviceIds.length === 0 || serviceIds.includes(service.id);
  return isListed && !findViolation({ service, member, profile, day });
}
