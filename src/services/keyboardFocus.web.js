let currentHeader = null;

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
  return function restoreFocus() {
    opener.focus({ preventScroll: true });
    if (document.activeElement === document.body) currentHeader?.focus({ preventScroll: true });
  };
}
