import { ATTENDED_STATUSES } from '@bluebell/functions/domain/clinical/visitNote';
import { getDayEnd, getDayStart } from '@bluebell/functions/domain/time/zonedTime';

const MAX_DRAFT_VISIT_COUNT = 20;
const MAX_UNCOMPLETED_VISIT_COUNT = 5;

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

/** A visit for no clinical service needs no note, but a draft that was started on one still awaits a signature. */
export function buildNonClinicalDraftVisitsQuery(staffId) {
  return {
    collection: 'appointments',
    where: [
      ['staffId', '==', staffId],
      ['isClinical', '==', false],
      ['status', 'in', ATTENDED_STATUSES],
      ['visitNoteStatus', '==', 'draft'],
    ],
    orderBy: [['start', 'desc']],
    limit: MAX_DRAFT_VISIT_COUNT,
  };
}

export function buildUncompletedVisitsQuery({ staffId, beforeDay }) {
  return {
    collection: 'appointments',
    where: [
      ['staffId', '==', staffId],
      ['status', '==', 'checked_in'],
      ['day', '<', beforeDay],
    ],
    orderBy: [['day', 'asc']],
    limit: MAX_UNCOMPLETED_VISIT_COUNT,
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

export function buildFollowUpVisitsQuery({ customerId, staffId, fromDay, toDay, timezone }) {
  return {
    collection: 'appointments',
    where: [
      ['customerId', '==', customerId],
      ['staffId', '==', staffId],
      ['start', '>=', getDayStart(fromDay, timezone)],
      ['start', '<', getDayEnd(toDay, timezone)],
    ],
    orderBy: [['start', 'desc']],
  };
}
