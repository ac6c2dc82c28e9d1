import { useSelector } from 'react-redux';
import { listBusinesses } from '../services/account';
import { selectUser } from '../store/sessionSlice';
import useAsyncResult from './useAsyncResult';

/** A query for the signed-in user's `{ businesses, invitations, deletedBusinesses }`. */
export default function useBusinessList() {
  return useAsyncResult(useSelector(selectUser).uid, listBusinesses);
}
