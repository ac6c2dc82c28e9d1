import { getPayrollSchema } from '../../domain/payroll/schemas.js';
import { assertPermission } from '../../domain/permissions.js';
import { listPayslipRecordIds, loadPayslip, loadTeamPayroll } from './loadPayslips.js';

export default {
  schema: getPayrollSchema,
  permission: 'member',
  isQuery: true,
  listPrefetchIds: ({ input }) => listPayslipRecordIds(input),

  async execute(context) {
    const { store, caller, input } = context;
    const { month, staffId } = input;
    if (staffId !== caller.id) assertPermission(caller, 'managePayroll');
    if (!staffId) return loadTeamPayroll(context, month);

    const member = await store.getRequired('staff', staffId);
    return { payslips: [await loadPayslip(context, { member, month })] };
  },
};
