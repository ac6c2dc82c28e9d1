// `name` is a route's name; its title and permission come from the route.

export const TABS = [
  { name: 'Home', icon: 'grid' },
  { name: 'Calendar', icon: 'calendar' },
  { name: 'Checkout', icon: 'cart' },
  { name: 'Customers', icon: 'people' },
  { name: 'More', icon: 'menu' },
];

export const MENU_SECTIONS = [
  {
    title: 'Money',
    items: [
      { name: 'Invoices', icon: 'receipt', hue: 'blue' },
      { name: 'Debts', icon: 'wallet', hue: 'red' },
      { name: 'CashBook', icon: 'book', hue: 'green' },
      { name: 'Reports', icon: 'bar-chart', hue: 'blue' },
    ],
  },
  {
    title: 'Catalogue',
    items: [
      { name: 'Services', icon: 'flower', hue: 'blue' },
      { name: 'Inventory', icon: 'cube', hue: 'orange' },
      { name: 'Offers', icon: 'gift', hue: 'pink' },
      { name: 'Campaigns', icon: 'megaphone', hue: 'pink' },
    ],
  },
  {
    title: 'Team',
    items: [
      { name: 'Staff', icon: 'id-card', hue: 'purple' },
      { name: 'Practitioners', icon: 'medkit', hue: 'purple' },
      { name: 'Timekeeping', icon: 'time', hue: 'orange' },
      { name: 'Payroll', icon: 'cash', hue: 'green' },
      { name: 'Earnings', icon: 'trending-up', hue: 'green' },
      { name: 'Settings', icon: 'settings', hue: 'grey' },
    ],
  },
];
