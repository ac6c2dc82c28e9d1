// A phone moves the focus between screens and modals by itself. See the web twin.
export function focusScreen() {}

export function captureFocus() {
  return function restoreFocus() {};
}
