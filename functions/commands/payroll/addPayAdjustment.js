import { negate } from '../../domain/money/arithmetic.js';
import { addPayAdjustmentSchema } from '../../domain/payroll/schemas.js';
import { postManualAdjustment } from './postManualAdjustment.js';

export default {
  schema: addPayAdjustmentSchema,
  permission: 'managePayroll',

  execute(context) {
    const { kind, amount, account } = context.input;
    return postManualAdjustment(context, {
      ...context.input,
      amount: kind === 'bonus' ? amount : negate(amount),
      account: kind === 'advance' ? account : null,
    });
  },
};
