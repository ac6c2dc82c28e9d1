import { canPerform } from '../clinical/licence.js';

export function isBookable(member) {
  return member.active && member.takesBookings;
}

/** Keeps the members of `staff` who perform all of `services` on `day`. */
export function filterPerformers({ staff, profiles, services, day }) {
  return staff.filter((member) => {
    const profile = profiles.find(({ id }) => id === member.id);
    return services.every((service) => canPerform({ service, member, profile, day }));
  });
}
