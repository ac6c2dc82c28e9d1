import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { switchBusiness } from '../services/authSession';
import { BUSINESS_QUERY } from '../services/queries/session';
import { showToast } from '../store/feedback';
import { closeBusiness, selectUser } from '../store/sessionSlice';
import { combineQueries } from '../utils/combineQueries';
import { useStaff } from './useCatalog';
import useIsOffline from './useIsOffline';
import useLiveQuery from './useLiveQuery';

/** A query for `{ business, member }`. Closes the business when access is lost, and renews the token on a role change. */
export default function useMembership() {
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const { businessId, staffId, role: tokenRole } = useSelector(selectUser);
  const staff = useStaff();
  const member = staff.byId[staffId];
  const membership = combineQueries({ business: useLiveQuery(BUSINESS_QUERY), member: { ...staff, data: member } });

  const hasLostAccess = membership.error?.reason === 'permission_denied' || (Boolean(staff.data) && !member?.active);
  useEffect(() => {
    if (!hasLostAccess) return;
    showToast('You no longer have access to this business.', { isError: true });
    dispatch(closeBusiness());
  }, [dispatch, hasLostAccess]);

  const isTokenStale = Boolean(member?.active) && member.role !== tokenRole;
  useEffect(() => {
    if (isTokenStale && !isOffline) {
      switchBusiness(businessId).catch((error) => console.warn('Token renewal failed', error));
    }
  }, [businessId, isOffline, isTokenStale]);

  return hasLostAccess ? { isLoading: true } : membership;
}
