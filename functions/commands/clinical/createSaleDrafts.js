import { planSaleDrafts } from '../../domain/clinical/saleDrafts.js';

export function createSaleDrafts(store, { invoice, servicesById }) {
  const drafts = planSaleDrafts({ invoice, servicesById, createId: () => store.createId() });
  drafts.forEach((draft) => store.create('visitNotes', draft));
}
