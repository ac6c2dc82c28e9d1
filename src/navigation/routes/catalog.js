export default [
  {
    name: 'Services',
    path: 'services',
    title: 'Services',
    permission: 'member',
    load: () => import('../../screens/owner/services/ServicesScreen'),
  },
  {
    name: 'ServiceForm',
    path: 'services/edit',
    title: 'Service details',
    permission: 'manageServices',
    load: () => import('../../screens/owner/services/ServiceFormScreen'),
  },
  {
    name: 'Offers',
    path: 'offers',
    title: 'Cards and vouchers',
    permission: 'manageSales',
    load: () => import('../../screens/manager/offers/OffersScreen'),
  },
  {
    name: 'CardTemplateForm',
    path: 'offers/template',
    title: 'Card details',
    permission: 'manageSales',
    load: () => import('../../screens/manager/offers/CardTemplateFormScreen'),
  },
  {
    name: 'VoucherForm',
    path: 'offers/voucher',
    title: 'Voucher details',
    permission: 'manageSales',
    load: () => import('../../screens/manager/offers/VoucherFormScreen'),
  },
];
