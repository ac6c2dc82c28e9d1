import { pick } from 'remeda';
import { getReversalId } from '../../domain/cashBook/correction.js';
import { idWithReasonSchema } from '../../domain/fieldSchemas.js';
import { negate } from '../../domain/money/arithmetic.js';
import { getPayrollId } from '../../domain/payroll/payslip.js';
import { Refusal } from '../../domain/refusal.js';
import { postManualAdjustment } from './postManualAdjustment.js';

export default {
  schema: idWithReasonSchema,
  permission: 'managePayroll',
  listPrefetchIds: ({ input }) => ({ payAdjustments: [input.id, getReversalId(input.id)] }),

  async execute(context) {
    const { store, input } = context;
    const reversalId = getReversalId(input.id);
    const [original, reversal] = await Promise.all([
      store.getRequired('payAdjustments', input.id),
      store.get('payAdjustments', reversalId),
    ]);
    // A line with a `sourceMonth` was computed by the server, and changes only through its source.
    if (reversal || original.reversesId || original.sourceMonth) throw new Refusal('adjustment_not_reversible');
    const [member, payroll] = await Promise.all([
      store.getRequired('staff', original.staffId),
      store.get('payrolls', getPayrollId(original.staffId, original.month)),
    ]);
    if (payroll) throw new Refusal('payroll_already_paid');

    return postManualAdjustment(context, member, {
      ...pick(original, ['staffId', 'month', 'kind', 'account']),
      id: reversalId,
      amount: negate(original.amount),
      reason: input.reason,
      reversesId: original.id,
    });
  },
};
