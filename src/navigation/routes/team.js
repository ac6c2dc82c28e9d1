export default [
  { name: 'Staff', path: 'staff', title: 'Staff', permission: 'manageStaff' },
  { name: 'StaffForm', path: 'staff/edit', title: 'Staff details', permission: 'manageStaff' },
  { name: 'StaffMember', path: 'staff/:staffId', title: 'Staff member', permission: 'manageStaff' },
  { name: 'Timekeeping', path: 'timekeeping', title: 'Timekeeping', permission: 'member' },
  { name: 'Shift', path: 'timekeeping/:shiftId', title: 'Shift', permission: 'member' },
  { name: 'Payroll', path: 'payroll', title: 'Payroll', permission: 'managePayroll' },
  { name: 'Payslip', path: 'payroll/:staffId/:month', title: 'Payslip', permission: 'managePayroll' },
  { name: 'Earnings', path: 'my-pay', title: 'My pay', permission: 'member' },
];
