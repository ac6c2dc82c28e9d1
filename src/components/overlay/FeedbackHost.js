import { useEffect, useId, useSyncExternalStore } from 'react';
import { getFeedback, registerFeedbackHost, subscribeToFeedback } from '../../store/feedback';
import Dialog from './Dialog';
import Toast from './Toast';

/** Shows the current toast and dialog. Each Sheet has one too, because iOS presents only from the topmost modal. */
export default function FeedbackHost() {
  const hostId = useId();
  const { toast, dialog, hostIds } = useSyncExternalStore(subscribeToFeedback, getFeedback);
  useEffect(() => registerFeedbackHost(hostId), [hostId]);

  if (hostIds.at(-1) !== hostId) return null;
  return (
    <>
      {toast && <Toast {...toast} />}
      {dialog && <Dialog {...dialog} />}
    </>
  );
}
