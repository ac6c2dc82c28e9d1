import { ATTENDED_STATUSES } from '@bluebell/functions/domain/clinical/visitNote';

export const PRACTITIONER_PROFILES_QUERY = { collection: 'practitionerProfiles' };

export function buildUpcomingVisitsQuery({ staffId, fromInstant }) {
  return {
    collection: 'appointments',
    where: [
      ['staffId', '==', staffId],
      ['start', '>=', fromInstant],
    ],
    orderBy: [['start', 'asc']],
  };
}

export function buildPastVisitsQuery({ staffId, beforeInstant }) {
  return {
    collection: 'appointments',
    where: [
      ['staffId', '==', staffId],
      ['start', '<', beforeInstant],
    ],
    orderBy: [['start', 'desc']],
  };
}

export function buildUnsignedVisitsQuery(staffId) {
  return {
    collection: 'appointments',
    where: [
      ['staffId', '==', staffId],
      ['isClinical', '==', true],
      ['status', 'in', ATTENDED_STATUSES],
      ['visitNoteStatus', 'in', ['none', 'draft']],
    ],
    orderBy: [['start', 'desc']],
  };
}

/** Without `customerId`, lists the reads of all charts. */
export function buildChartAccessQuery(customerId) {
  return {
    collection: 'chartAccessLog',
    where: customerId ? [['customerIds', 'array-contains', customerId]] : [],
    orderBy: [['at', 'desc']],
  };
}

export function buildFollowUpVisitsQuery({ customerId, staffId, day }) {
  return {
    collection: 'appointments',
    where: [
      ['customerId', '==', customerId],
      ['staffId', '==', staffId],
      ['day', '==', day],
    ],
  };
}
