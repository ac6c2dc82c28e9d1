import useOpenRequests from './useOpenRequests';

/** Undefined while loading. */
export default function useOpenRequestCount() {
  return useOpenRequests().data?.length;
}
