import { useServices, useStaff } from '../../../hooks/useCatalog';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { ANY_APPOINTMENT_QUERY, ANY_INVOICE_QUERY } from '../../../services/queries/account';
import { combineQueries } from '../../../utils/combineQueries';

/** Returns `[{ route, params, icon, title, isDone }]`, or null while loading and once the owner has hidden the checklist. */
export default function useSetupSteps() {
  const { business } = useSalon();
  const isShown = !business.isSetupHidden;
  const { data } = combineQueries({
    services: useServices(),
    staff: useStaff(),
    customers: useCustomerDirectory(),
    appointments: useLiveQuery(isShown && ANY_APPOINTMENT_QUERY),
    invoices: useLiveQuery(isShown && ANY_INVOICE_QUERY),
  });
  if (!isShown || !data) return null;

  return [
    { route: 'ServiceForm', icon: 'flower', title: 'Add a service', isDone: data.services.length > 0 },
    {
      route: 'OpeningHours',
      params: { intent: 'setHours' },
      icon: 'time',
      title: 'Set your opening hours',
      isDone: business.openingHours !== null,
    },
    { route: 'BusinessProfile', icon: 'storefront', title: 'Add your address', isDone: business.address !== '' },
    { route: 'StaffForm', icon: 'id-card', title: 'Add a team member', isDone: data.staff.length > 1 },
    { route: 'CustomerForm', icon: 'people', title: 'Add a customer', isDone: data.customers.length > 0 },
    { route: 'AppointmentForm', icon: 'calendar', title: 'Book a first visit', isDone: data.appointments.length > 0 },
    { route: 'Checkout', icon: 'cart', title: 'Make a first sale', isDone: data.invoices.length > 0 },
  ];
}
