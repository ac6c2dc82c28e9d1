import { listBookedServices } from '@bluebell/functions/domain/appointments/appointmentRecord';
import { checkAvailability, excludeAppointments } from '@bluebell/functions/domain/availability/availability';
import { formatConflict } from '@bluebell/functions/domain/availability/conflictText';
import { filterPerformers } from '@bluebell/functions/domain/availability/performers';
import { createFreeStaffLookup, SLOT_MINUTES } from '@bluebell/functions/domain/availability/startTimes';
import { lacksRequiredLicence } from '@bluebell/functions/domain/clinical/licence';
import { unique } from 'remeda';
import useCalendar from '../../../../hooks/useCalendar';
import { useServices } from '../../../../hooks/useCatalog';
import useCustomerDirectory from '../../../../hooks/useCustomerDirectory';
import useLiveQuery from '../../../../hooks/useLiveQuery';
import { PRACTITIONER_PROFILES_QUERY } from '../../../../services/queries/clinical';

/** Until a service is chosen, free times are those with room for one slot. */
const ONE_SLOT_SERVICES = [{ durationMin: SLOT_MINUTES, cleanupMin: 0, roomIds: [] }];

/** Runs the availability function on the booking form's `values`, against the live calendar of their day. */
export default function useBookingAvailability({ values, staff, bookedItems }) {
  const { id, serviceIds, staffId, day, start } = values;
  const { getName } = useCustomerDirectory();
  const { byId: servicesById } = useServices();
  const { data: profiles } = useLiveQuery(PRACTITIONER_PROFILES_QUERY);
  const dayCalendar = excludeAppointments(useCalendar([day]).calendar, [id]);

  const chosenServices = listBookedServices({ serviceIds, servicesById, bookedItems });
  const services = chosenServices.length > 0 ? chosenServices : ONE_SLOT_SERVICES;
  const performers = profiles ? filterPerformers({ staff, profiles, services: chosenServices, day }) : staff;
  const performerIds = performers.map((member) => member.id);
  const lookupStaffIds = unique([...performerIds, staffId].filter(Boolean));

  const member = staff.find((other) => other.id === staffId);
  const profile = profiles?.find((other) => other.id === staffId);

  /** Lists, in the user's words, what stops the chosen staff member from starting at `visitStart`. */
  function listConflictTexts(calendar, visitStart) {
    if (!member || !visitStart) return [];
    const { conflicts } = checkAvailability(calendar, { staffId, start: visitStart, services });
    const addNames = (conflict) => ({
      ...conflict,
      staffName: member.name,
      customerName: getName(conflict.customerId),
    });
    return unique(conflicts.map((conflict) => formatConflict(addNames(conflict), calendar.business.timezone)));
  }

  return {
    services,
    performerIds,
    lacksLicence: chosenServices.some((service) => lacksRequiredLicence({ service, member, profile, day })),
    listFreeStaffIds: createFreeStaffLookup(dayCalendar, { day, staffIds: lookupStaffIds, services }),
    listConflictTexts,
    conflictTexts: listConflictTexts(dayCalendar, start),
  };
}
