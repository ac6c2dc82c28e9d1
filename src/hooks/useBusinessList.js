import { useSelector } from 'react-redux';
import { listBusinesses } from '../services/account';
import { selectUser } from '../store/sessionSlice';
import useCachedAsyncResult from './useCachedAsyncResult';

/** A query for the signed-in user's `{ businesses, invitations, deletedBusinesses }`. */
export default function useBusinessList() {
  return useCachedAsyncResult(`businesses/${useSelector(selectUser).uid}`, listBusinesses);
}
