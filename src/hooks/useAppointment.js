import { useSelector } from 'react-redux';
import { buildAppointmentQuery } from '../services/queries/calendar';
import useLiveQuery from './useLiveQuery';
import useStableValue from './useStableValue';

function selectListedAppointment(state, id) {
  return Object.entries(state.queryCache)
    .filter(([queryKey, { data }]) => Array.isArray(data) && JSON.parse(queryKey).collection === 'appointments')
    .flatMap(([, { data }]) => data)
    .find((appointment) => appointment.id === id);
}

/** One appointment as a live query. Until it loads, as when offline, the copy in an already loaded list is used. */
export default function useAppointment(id) {
  const query = useLiveQuery(buildAppointmentQuery(id));
  const listedAppointment = useSelector((state) => (query.isLoading ? selectListedAppointment(state, id) : undefined));
  // An optimistic change ends when its record's identity changes, so the loaded copy must not replace an equal one.
  const data = useStableValue(listedAppointment ?? query.data);
  return { ...query, data, isLoading: query.isLoading && !listedAppointment };
}
