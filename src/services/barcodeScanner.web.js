const MAX_KEYSTROKE_GAP_MS = 500;

/** Calls `onScan(code)` when a code and Enter are typed outside any input or dialog. Returns the function that stops. */
export function watchScanner(onScan) {
  let typedText = '';
  let lastKeystrokeAt = 0;

  function handleKeyDown(event) {
    if (event.target.closest('input, textarea, select, [aria-modal]') || event.ctrlKey || event.metaKey) return;
    if (event.timeStamp - lastKeystrokeAt > MAX_KEYSTROKE_GAP_MS) typedText = '';
    lastKeystrokeAt = event.timeStamp;

    if (event.key.length === 1) typedText += event.key;
    if (event.key !== 'Enter' || typedText.trim() === '') return;
    // The scanner's Enter would otherwise also press the focused button.
    event.preventDefault();
    event.stopPropagation();
    onScan(typedText);
    typedText = '';
  }

  document.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
}
