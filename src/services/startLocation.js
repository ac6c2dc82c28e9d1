/** On a phone the navigator has no address bar to read, so there is nothing to reset. */
export function resetStartLocation() {}
