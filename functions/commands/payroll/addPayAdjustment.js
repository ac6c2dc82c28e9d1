import { negate } from '../../domain/money/arithmetic.js';
import { getPayrollId } from '../../domain/payroll/payslip.js';
import { addPayAdjustmentSchema } from '../../domain/payroll/schemas.js';
import { postManualAdjustment } from './postManualAdjustment.js';

export default {
  schema: addPayAdjustmentSchema,
  permission: 'managePayroll',
  listPrefetchIds: ({ input: { staffId, month } }) => ({ staff: [staffId], payrolls: [getPayrollId(staffId, month)] }),

  async execute(context) {
    const { staffId, kind, amount, account } = context.input;
    const member = await context.store.getRequired('staff', staffId);
    return postManualAdjustment(context, member, {
      ...context.input,
      amount: kind === 'bonus' ? amount : negate(amount),
      account: kind === 'advance' ? account : null,
    });
  },
};
