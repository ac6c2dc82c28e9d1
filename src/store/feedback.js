// The current toast and dialog. They hold callbacks, so they live outside Redux.

const TOAST_DURATION_MS = 3000;
const LONG_TOAST_DURATION_MS = 7000;

const subscribers = new Set();
let feedback = { toast: null, dialog: null, hostIds: [] };
let toastTimer;

function updateFeedback(changes) {
  feedback = { ...feedback, ...changes };
  subscribers.forEach((notify) => notify());
}

export function getFeedback() {
  return feedback;
}

export function subscribeToFeedback(notify) {
  subscribers.add(notify);
  return () => subscribers.delete(notify);
}

/** Returns the function that unregisters. The most recently registered host shows the feedback. */
export function registerFeedbackHost(hostId) {
  updateFeedback({ hostIds: [...feedback.hostIds, hostId] });
  return () => updateFeedback({ hostIds: feedback.hostIds.filter((id) => id !== hostId) });
}

export function hideToast() {
  clearTimeout(toastTimer);
  updateFeedback({ toast: null });
}

/** `action` is `{ label, onPress }`, such as Undo. */
export function showToast(message, { isError = false, action } = {}) {
  clearTimeout(toastTimer);
  toastTimer = setTimeout(hideToast, isError || action ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS);
  updateFeedback({ toast: { message, isError, action } });
}

/** Resolves to whether the user confirmed. */
export function askConfirmation({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = false }) {
  feedback.dialog?.onAnswer(false);
  return new Promise((resolve) => {
    function onAnswer(isConfirmed) {
      updateFeedback({ dialog: null });
      resolve(isConfirmed);
    }
    updateFeedback({ dialog: { title, message, confirmLabel, cancelLabel, isDestructive, onAnswer } });
  });
}

/** Declines the open dialog and withdraws a toast's action, for when the business that they refer to closes. */
export function cancelPrompts() {
  feedback.dialog?.onAnswer(false);
  if (feedback.toast?.action) hideToast();
}

export function showAlert({ title, message }) {
  return askConfirmation({ title, message, confirmLabel: 'OK', cancelLabel: null });
}
