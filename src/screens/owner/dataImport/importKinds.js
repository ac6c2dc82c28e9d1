import { formatCount } from '@bluebell/functions/domain/text';

export const IMPORT_KIND_DISPLAY = {
  customers: {
    label: 'Customers',
    noun: 'customer',
    icon: 'people',
    hue: 'blue',
    routeName: 'Customer',
    hint: 'Names, contact details, notes, and what each one owes. Consent to offers stays off unless the file says yes.',
  },
  services: {
    label: 'Services',
    noun: 'service',
    icon: 'flower',
    hue: 'purple',
    routeName: 'ServiceForm',
    hint: 'Each service needs a name, a duration and a price.',
  },
  products: {
    label: 'Products',
    noun: 'product',
    icon: 'cube',
    hue: 'orange',
    routeName: 'Product',
    hint: 'Prices, costs, and the stock that is on your shelves today.',
  },
  cards: {
    label: 'Cards',
    noun: 'card',
    icon: 'gift',
    hue: 'pink',
    routeName: 'Card',
    hint: 'Course and prepaid cards with what is left on them. Import customers and services first.',
  },
};

export function formatRecordCount(kind, count) {
  return formatCount(count, IMPORT_KIND_DISPLAY[kind].noun);
}
