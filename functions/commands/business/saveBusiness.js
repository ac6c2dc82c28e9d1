import { hasSubObject, isEmpty } from 'remeda';
import { getDayFields } from '../../domain/appointments/appointmentRecord.js';
import { describeBusinessChanges, planBusinessChanges } from '../../domain/business/businessChanges.js';
import { saveBusinessSchema } from '../../domain/business/schemas.js';
import { Refusal } from '../../domain/refusal.js';
import { logActivity } from '../../pipeline/logActivity.js';

const MONEY_COLLECTIONS = ['invoices', 'cashEntries', 'cards', 'stockMoves', 'payAdjustments'];

async function assertNoMoneyRecorded(store) {
  const results = await Promise.all(MONEY_COLLECTIONS.map((collection) => store.query({ collection, limit: 1 })));
  if (results.flat().length > 0) throw new Refusal('currency_fixed', { field: 'currency' });
}

/** An upcoming appointment keeps its instant, which may fall on another day in the new `timezone`. */
async function updateAppointmentDays({ store, now }, timezone) {
  const appointments = await store.query({ collection: 'appointments', where: [['start', '>=', now]] });
  for (const appointment of appointments) {
    const dayFields = getDayFields(appointment, timezone);
    if (!hasSubObject(appointment, dayFields)) store.update('appointments', appointment.id, dayFields);
  }
}

export default {
  schema: saveBusinessSchema,
  permission: 'manageBusiness',
  isAllowedWhenReadOnly: () => true,

  async execute(context) {
    const { store, business, input, dependencies } = context;
    const changes = planBusinessChanges(business, input);
    if (isEmpty(changes)) return { id: business.id };

    if (changes.reminders?.channel === 'sms' && !dependencies.senders.sms) throw new Refusal('sms_unavailable');
    if (changes.currency) await assertNoMoneyRecorded(store);
    if (changes.timezone) await updateAppointmentDays(context, changes.timezone);

    store.updateBusiness(changes);
    logActivity(context, { action: 'settings', summary: describeBusinessChanges(changes) });
    return { id: business.id };
  },
};
