import { isEmptyPayslip } from '../../domain/payroll/payslip.js';
import { getPayrollSchema } from '../../domain/payroll/schemas.js';
import { assertPermission } from '../../domain/permissions.js';
import { isEmployedInMonth } from '../../domain/staff/employment.js';
import { listStaff } from '../staff/listStaff.js';
import { loadPayslips } from './loadPayslips.js';

export default {
  schema: getPayrollSchema,
  permission: 'member',
  isQuery: true,

  async execute(context) {
    const { store, caller, input } = context;
    const { month, staffId } = input;
    if (staffId !== caller.id) assertPermission(caller, 'managePayroll');

    const members = staffId ? [await store.getRequired('staff', staffId)] : await listStaff(store);
    const payslips = await loadPayslips(context, { members, month });
    if (staffId) return { payslips };
    return {
      payslips: payslips.filter(
        (payslip, index) => isEmployedInMonth(members[index], month) || !isEmptyPayslip(payslip),
      ),
    };
  },
};
