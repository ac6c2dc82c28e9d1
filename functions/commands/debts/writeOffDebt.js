import { buildOpenInvoicesQuery } from '../../domain/debts/openInvoices.js';
import { planWriteOff } from '../../domain/debts/planWriteOff.js';
import { writeOffDebtSchema } from '../../domain/debts/schemas.js';
import { formatMoney } from '../../domain/money/amountText.js';
import { logActivity } from '../../pipeline/logActivity.js';
import { commitInvoicePlan } from '../invoices/commitInvoicePlan.js';

export default {
  schema: writeOffDebtSchema,
  permission: 'writeOffDebt',

  async execute(context) {
    const { store, business, input } = context;
    const openInvoices = await store.query(buildOpenInvoicesQuery(input.customerId));

    await commitInvoicePlan(context, planWriteOff({ openInvoices, input }));
    logActivity(context, {
      action: 'write_off',
      summary: `Wrote off ${formatMoney(input.amount, business)} of debt`,
      reason: input.reason,
      source: { kind: 'customer', id: input.customerId },
    });
    return { id: input.customerId };
  },
};
