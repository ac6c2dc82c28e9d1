// A clinical service that is sold without an appointment gets an empty draft note, so that it is still documented.
import { groupBy } from 'remeda';
import { Refusal } from '../refusal.js';
import { isUnbookedService } from '../sale/cartLines.js';
import { createDraft } from './visitNote.js';

/** Returns one draft for each doctor who has unbooked clinical lines on `invoice`. */
export function planSaleDrafts({ invoice, servicesById, createId }) {
  const { customerId, createdAt, day } = invoice;
  const clinicalLines = invoice.lines.filter((line) => isUnbookedService(line) && servicesById[line.refId].isClinical);
  if (clinicalLines.length > 0 && !customerId) {
    throw new Refusal('clinical_sale_needs_customer', { name: clinicalLines[0].name });
  }

  const linesByDoctorId = groupBy(clinicalLines, (line) => line.performerId);
  return Object.entries(linesByDoctorId).map(([doctorId, lines]) => ({
    ...createDraft({ id: createId(), customerId, author: { id: doctorId }, now: createdAt, today: day }),
    services: lines.map(({ refId, name }) => ({ serviceId: refId, name })),
  }));
}

export function isSaleDraft({ status, appointmentId, services }) {
  return status === 'draft' && appointmentId === null && services.length > 0;
}
