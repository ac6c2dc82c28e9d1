/** Returns the next number of a gapless sequence. A refused command writes nothing, so it uses no number. */
export async function takeNextNumber(store, counterName) {
  const counter = await store.get('counters', counterName);
  const value = (counter?.value ?? 0) + 1;
  store.set('counters', counterName, { value });
  return value;
}
