export async function writeAppointment(context, { after }) {
  context.store.set('appointments', after.id, after);
}
