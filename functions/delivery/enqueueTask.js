/** Adds a task to the Cloud Tasks queue of the `onTaskDispatched` function called `name`. */
export async function enqueueTask(name, data, { delaySeconds } = {}) {
  const { getFunctions } = await import('firebase-admin/functions');
  const options = delaySeconds > 0 ? { scheduleDelaySeconds: delaySeconds } : {};
  await getFunctions().taskQueue(name).enqueue(data, options);
}
