let currentHeader = null;

const isFocusLost = () => document.activeElement === document.body;

/** Makes Tab continue from a screen's `header` element, unless that screen or a modal already has the focus. */
export function focusScreen(header) {
  currentHeader = header;
  header.tabIndex = -1;
  header.style.outline = 'none';
  const { activeElement } = document;
  if (header.parentElement.contains(activeElement) || activeElement.closest('[aria-modal]')) return;
  header.focus({ preventScroll: true });
}

/** Returns a function that refocuses the element that is focused now, or the current screen once that element is gone. */
export function captureFocus() {
  const opener = document.activeElement;

  function focusOpener() {
    opener.focus({ preventScroll: true });
    if (isFocusLost()) currentHeader?.focus({ preventScroll: true });
  }

  return function restoreFocus() {
    // Queued, so that it follows Modal's own attempt, which picks the wrong element after a nested sheet.
    if (isFocusLost()) queueMicrotask(focusOpener);
  };
}
