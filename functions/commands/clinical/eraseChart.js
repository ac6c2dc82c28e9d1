/** Deletes a customer's chart, consents and draft notes. Signed notes are medical records and are kept. */
export async function eraseChart(store, customerId) {
  const customerCondition = ['customerId', '==', customerId];
  const [drafts, consents] = await Promise.all([
    store.query({
      collection: 'visitNotes',
      where: [customerCondition, ['status', '==', 'draft']],
      select: [],
    }),
    store.query({ collection: 'consents', where: [customerCondition], select: [] }),
  ]);

  store.delete('charts', customerId);
  drafts.forEach((draft) => store.delete('visitNotes', draft.id));
  consents.forEach((consent) => store.delete('consents', consent.id));
}
