import { isDeepEqual, pickBy } from 'remeda';
import { mergeFields } from '../mergeFields.js';
import { normalizePhoneField } from '../phone.js';
import { BUSINESS_DEFAULTS } from './newBusiness.js';

const FIELD_LABELS = {
  name: 'business name',
  type: 'business type',
  currency: 'currency',
  country: 'country',
  timezone: 'time zone',
  address: 'address',
  phone: 'phone',
  email: 'e-mail address',
  receiptFooter: 'receipt footer',
  openingHours: 'opening hours',
  closedDays: 'closed dates',
  tax: 'tax',
  acceptsTips: 'tips',
  commissionBase: 'commission base',
  onlineBooking: 'online booking',
  reminders: 'reminders',
  isSetupHidden: 'set-up checklist',
};

/** Returns those of `fields` that differ from the stored `business`, in their stored form. */
export function planBusinessChanges(business, fields) {
  const updatedBusiness = mergeFields({
    defaults: BUSINESS_DEFAULTS,
    existing: business,
    fields: normalizePhoneField(fields, fields.country ?? business.country),
  });
  return pickBy(updatedBusiness, (value, field) => !isDeepEqual(value, business[field]));
}

export function describeBusinessChanges(changes) {
  const labels = Object.keys(changes).map((field) => FIELD_LABELS[field]);
  return `Changed ${labels.join(', ')}`;
}
