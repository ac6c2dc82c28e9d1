import useIsOffline from './useIsOffline';
import useSalon from './useSalon';

/** Returns the user-facing reason why nothing can be saved at the moment, or null. */
export default function useWriteBlockReason({ isAllowedWhenReadOnly = false } = {}) {
  const isOffline = useIsOffline();
  const { isReadOnly, member } = useSalon();

  if (isOffline) return 'You are offline, so changes are paused.';
  if (!isReadOnly || isAllowedWhenReadOnly) return null;
  return member.role === 'owner'
    ? 'Bluebell is read-only. Subscribe to make changes.'
    : 'Bluebell is read-only. Ask the owner to subscribe.';
}
