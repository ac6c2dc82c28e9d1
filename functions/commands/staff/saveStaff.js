import { listMonthsWithChangedTerms } from '../../domain/payroll/basePay.js';
import { hasPayChanged, planPayRates } from '../../domain/staff/payRates.js';
import { saveStaffSchema } from '../../domain/staff/schemas.js';
import { describeStaffChanges, isOnlyDeactivation } from '../../domain/staff/staffChanges.js';
import { planStaffMember } from '../../domain/staff/staffRecord.js';
import { getMonth } from '../../domain/time/days.js';
import { logActivity } from '../../pipeline/logActivity.js';
import { recordLateBasePay } from '../payroll/recordLateBasePay.js';
import { listStaff } from './listStaff.js';
import { sendInvitation } from './sendInvitation.js';

async function planSave({ store, business, input, today, now }) {
  const id = input.id ?? store.createId();
  const [existing, existingPayRates, staff] = await Promise.all([
    store.getIfGiven('staff', input.id),
    store.get('payRates', id),
    listStaff(store),
  ]);
  const { member, needsInvitation } = planStaffMember({ id, existing, staff, input, business, today, now });
  const payRates = planPayRates({ existing: existingPayRates, input, currentMonth: getMonth(today) });
  return { before: { member: existing, payRates: existingPayRates }, after: { member, payRates }, needsInvitation };
}

export default {
  schema: saveStaffSchema,
  permission: 'manageStaff',
  listPrefetchIds: ({ input }) => ({ staff: [input.id], payRates: [input.id] }),
  isAllowedWhenReadOnly: async (context) =>
    context.input.active === false && isOnlyDeactivation(await planSave(context)),

  async execute(context) {
    const { store, today } = context;
    const { before, after, needsInvitation } = await planSave(context);
    const { id } = after.member;

    if (before.member) {
      await recordLateBasePay(context, {
        staffId: id,
        months: listMonthsWithChangedTerms({ before, after, currentMonth: getMonth(today) }),
        cause: 'Change of pay',
        applyChange: (facts) => ({ ...facts, ...after }),
      });
    }
    store.set('staff', id, after.member);
    if (hasPayChanged(before.payRates, after.payRates)) store.set('payRates', id, after.payRates);
    for (const change of describeStaffChanges({ before, after })) {
      logActivity(context, { ...change, source: { kind: 'staff', id } });
    }
    if (needsInvitation) await sendInvitation(context, after.member);
    return { id };
  },
};
