import { hasPayChanged, planPayRates } from '../../domain/staff/payRates.js';
import { saveStaffSchema } from '../../domain/staff/schemas.js';
import { planStaffMember } from '../../domain/staff/staffRecord.js';
import { getMonth } from '../../domain/time/days.js';
import { listStaff } from './listStaff.js';

export default {
  schema: saveStaffSchema,
  permission: 'manageStaff',

  async execute({ store, business, input, today, now }) {
    const id = input.id ?? store.createId();
    const [existing, existingPayRates, staff] = await Promise.all([
      store.getIfGiven('staff', input.id),
      store.get('payRates', id),
      listStaff(store),
    ]);
    const { member } = planStaffMember({ id, existing, staff, input, business, today, now });
    const payRates = planPayRates({ existing: existingPayRates, input, currentMonth: getMonth(today) });

    store.set('staff', id, member);
    if (hasPayChanged(existingPayRates, payRates)) store.set('payRates', id, payRates);
    return { id };
  },
};
