export default [
  { name: 'Services', path: 'services', title: 'Services', permission: 'member' },
  { name: 'ServiceForm', path: 'services/edit', title: 'Service details', permission: 'manageServices' },
  { name: 'Offers', path: 'offers', title: 'Cards and vouchers', permission: 'manageSales' },
  { name: 'CardTemplateForm', path: 'offers/template', title: 'Card details', permission: 'manageSales' },
  { name: 'VoucherForm', path: 'offers/voucher', title: 'Voucher details', permission: 'manageSales' },
];
