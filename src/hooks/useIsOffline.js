import { useSelector } from 'react-redux';
import { BUSINESS_QUERY } from '../services/queries/session';
import { getQueryKey, selectQueryEntry } from '../store/queryCacheSlice';
import { selectIsNetworkOffline } from '../store/sessionSlice';

const BUSINESS_QUERY_KEY = getQueryKey(BUSINESS_QUERY);

// The business's listener is always open, so it tells whether Firestore can be reached.
function selectIsOffline(state) {
  return selectIsNetworkOffline(state) || selectQueryEntry(state, BUSINESS_QUERY_KEY)?.isDisconnected === true;
}

export default function useIsOffline() {
  return useSelector(selectIsOffline);
}
