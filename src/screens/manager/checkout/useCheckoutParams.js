import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildAppointmentQuery } from '../../../services/queries/calendar';
import { buildUnbilledVisitsQuery } from '../../../services/queries/checkout';
import { cartActions } from '../../../store/cartSlice';
import { evictResult, getQueryKey } from '../../../store/queryCacheSlice';
import useParkCart from './useParkCart';
import { isVisitInCart, listVisitLines } from './visitLines';

/**
 * Starts the sale that the route's params ask for, parking another customer's cart first.
 * Returns whether that is still in progress.
 */
export default function useCheckoutParams(params, cart) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { parkCart, isBusy } = useParkCart('The previous cart was parked');
  const { data: appointment, isLoading } = useLiveQuery(
    params.appointmentId && buildAppointmentQuery(params.appointmentId),
  );
  const customerId = appointment?.customerId ?? params.customerId;

  const startSale = useEffectEvent(async () => {
    navigation.setParams({ appointmentId: undefined, customerId: undefined });
    if (cart.customerId !== customerId) {
      if (!(await parkCart())) return;
      // A result cached during an earlier sale lacks this visit, which would be reported as unbillable.
      dispatch(evictResult({ queryKey: getQueryKey(buildUnbilledVisitsQuery(customerId)) }));
    }
    dispatch(cartActions.setCustomer(customerId));
    if (appointment && !isVisitInCart(appointment, cart)) dispatch(cartActions.addLines(listVisitLines(appointment)));
  });
  useEffect(() => {
    if (customerId && !isLoading) startSale();
  }, [customerId, isLoading]);

  return isLoading || isBusy;
}
