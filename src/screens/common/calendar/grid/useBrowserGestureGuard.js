/** On a phone an active gesture already cancels scrolling and presses. See the web twin. */
export default function useBrowserGestureGuard() {}
