/** A phone delivers a scanner's keystrokes only to a focused input, so there the till's search field receives them. */
export function watchScanner() {
  return () => {};
}
