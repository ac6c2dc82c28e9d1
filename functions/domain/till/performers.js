import { canPerform } from '../clinical/licence.js';

/** The staff to offer for a line: those who perform its service, or anyone as the seller of a product or card. */
export function listPerformers({ kind, refId }, { staff, services, profiles, today }) {
  const activeStaff = Object.values(staff).filter((member) => member.active);
  if (kind !== 'service') return activeStaff;
  return activeStaff.filter((member) =>
    canPerform({ service: services[refId], member, profile: profiles[member.id], day: today }),
  );
}

/** For a service added at the till: the previous service's performer, else the only bookable person who performs it. */
export function findDefaultPerformerId(newLine, cartLines, facts) {
  if (newLine.kind !== 'service') return null;
  const performers = listPerformers(newLine, facts);
  const previousId = cartLines.findLast((line) => line.kind === 'service')?.performerId;
  if (performers.some((member) => member.id === previousId)) return previousId;

  const bookablePerformers = performers.filter((member) => member.takesBookings);
  return bookablePerformers.length === 1 ? bookablePerformers[0].id : null;
}
