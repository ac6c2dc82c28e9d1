/** Makes the next business open on its Dashboard, instead of at the URL where the previous one was left. */
export function resetStartLocation() {
  window.history.replaceState(null, '', '/');
}
