import { sumBy } from 'remeda';
import { assertCanPerform } from '../clinical/licence.js';
import { Refusal } from '../refusal.js';
import { getCatalogItem } from './cartLines.js';

/** An archived service can still be billed when it was booked or is held on a course. */
function assertForSale(line, item) {
  const isForSale = item.active && item.kind !== 'consumable';
  if (!isForSale && !line.appointmentId && !line.courseCardId) throw new Refusal('not_for_sale', { name: line.name });
}

function assertBillable(appointment, line, lines, customerId) {
  const { name, refId } = line;
  if (appointment.invoiceId) throw new Refusal('visit_already_invoiced', { name, invoiceId: appointment.invoiceId });
  if (appointment.status !== 'completed') throw new Refusal('visit_not_completed', { name });
  if (appointment.customerId !== customerId) throw new Refusal('visit_of_other_customer', { name });

  const bookedCount = appointment.items.filter((item) => item.serviceId === refId).length;
  const billedLines = lines.filter((other) => other.appointmentId === appointment.id && other.refId === refId);
  if (sumBy(billedLines, ({ qty }) => qty) > bookedCount) throw new Refusal('service_not_in_visit', { name });
}

function assertPerformer(line, item, appointment, { staff, profiles, today }) {
  const member = staff[line.performerId];
  // A visit stays billable after the person who performed it has left.
  if (member && !member.active && member.id !== appointment?.staffId) {
    throw new Refusal('performer_left', { name: member.name });
  }
  if (line.kind === 'service') {
    assertCanPerform({ service: item, member, profile: profiles[line.performerId], day: appointment?.day ?? today });
  }
}

export function assertLinesSellable(lines, facts) {
  for (const line of lines) {
    const item = getCatalogItem(line, facts);
    const appointment = line.appointmentId && facts.appointments[line.appointmentId];

    assertForSale(line, item);
    if (appointment) assertBillable(appointment, line, lines, facts.customerId);
    assertPerformer(line, item, appointment, facts);
    if (line.kind === 'card' && !item.gift && !facts.customerId) {
      throw new Refusal('card_needs_customer', { name: line.name });
    }
  }
}
