import { saveAppointmentSchema } from '@bluebell/functions/domain/appointments/schemas';
import { isBookable } from '@bluebell/functions/domain/availability/performers';
import { MINUTE_MS } from '@bluebell/functions/domain/time/durations';
import { getDay } from '@bluebell/functions/domain/time/zonedTime';
import { useState } from 'react';
import { omit, pick } from 'remeda';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import { useServices, useStaff } from '../../../../hooks/useCatalog';
import useCommandForm from '../../../../hooks/useCommandForm';
import useSalon from '../../../../hooks/useSalon';
import { getServerNow } from '../../../../services/serverClock';
import { showToast } from '../../../../store/feedback';
import { addRequesterNotice } from '../appointmentText';
import { parseDayParam, parseInstantParam, toDayParam } from '../routeParams';

export function getCurrentMinuteStart() {
  return Math.floor(getServerNow() / MINUTE_MS) * MINUTE_MS;
}

function getEditValues(appointment) {
  return {
    ...pick(appointment, ['id', 'customerId', 'serviceIds', 'staffId', 'day', 'start', 'note']),
    includeFollowing: false,
  };
}

function getNewValues(params, { servicesById, staff, today, timezone }) {
  const isWalkIn = params.walkIn === 'true';
  const start = isWalkIn ? getCurrentMinuteStart() : (parseInstantParam(params.start) ?? null);
  const defaultMember = staff.length === 1 ? staff[0] : staff.find(({ id }) => id === params.staffId);
  return {
    customerId: params.customerId ?? null,
    serviceIds: params.serviceIds?.split(',').filter((serviceId) => servicesById[serviceId]?.active) ?? [],
    staffId: defaultMember?.id ?? null,
    day: start ? getDay(start, timezone) : (parseDayParam(params.day) ?? today),
    start,
    note: '',
    isWalkIn,
    repeat: null,
    waitlistEntryId: params.waitlistEntryId ?? null,
  };
}

/** Returns the booking `form`, and the `staff` whom the signed-in member may book. */
export default function useAppointmentForm({ appointment, params }) {
  const { business, member, today, hasPermission } = useSalon();
  const { timezone } = business;
  const { goBack, openScreen } = useAppNavigation();
  const { byId: servicesById } = useServices();
  const initialStaffId = appointment?.staffId ?? params.staffId;
  const bookableStaff = useStaff().active.filter((other) => isBookable(other) || other.id === initialStaffId);
  const staff = hasPermission('manageAllAppointments') ? bookableStaff : [member];

  function showSavedAppointment(result, { start, staffId, isWalkIn }) {
    const subject = result.visitCount > 1 ? `${result.visitCount} visits` : 'Appointment';
    const message = isWalkIn ? 'Booked and checked in' : `${subject} ${appointment ? 'saved' : 'booked'}`;
    showToast(addRequesterNotice(message, result));
    // A follow-up is booked from a note, in the middle of a visit.
    if (params.followUp === 'true') goBack();
    else openScreen('Calendar', { day: toDayParam(getDay(start, timezone), today), start: String(start), staffId });
  }

  const [initialValues] = useState(() =>
    appointment ? getEditValues(appointment) : getNewValues(params, { servicesById, staff, today, timezone }),
  );
  const form = useCommandForm({
    command: 'saveAppointment',
    schema: saveAppointmentSchema,
    initialValues,
    toInput: (values) => omit(values, ['day']),
    overrideLabel: 'Book anyway',
    onSaved: showSavedAppointment,
  });
  return { form, staff };
}
