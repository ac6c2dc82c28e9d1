/** Adds a task to the Cloud Tasks queue of the `onTaskDispatched` function called `name`. */
export async function enqueueTask(name, data) {
  const { getFunctions } = await import('firebase-admin/functions');
  await getFunctions().taskQueue(name).enqueue(data);
}
