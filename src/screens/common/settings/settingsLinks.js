// The owner's rows in Settings. A caption states the current value where there is one.
import { formatTimeLeft, getCurrentPeriod } from '@bluebell/functions/domain/subscription/countdown';
import { formatCount, joinCaption } from '@bluebell/functions/domain/text';

function describeTaxAndTips({ tax, acceptsTips }) {
  const taxText = tax ? `Services ${tax.serviceRate}%, products ${tax.productRate}%` : 'No tax';
  return joinCaption(taxText, acceptsTips ? 'tips on' : 'tips off');
}

function describeSubscription(business, now) {
  return joinCaption(getCurrentPeriod(business).kind === 'trial' && 'Free trial', formatTimeLeft(business, now));
}

function describeOpeningHours({ openingHours }) {
  if (!openingHours) return 'Not set, so any time can be booked';
  return `Open ${formatCount(Object.values(openingHours).filter(Boolean).length, 'day')} a week`;
}

function describeReminders({ reminders }) {
  return reminders ? `${formatCount(reminders.hoursBefore, 'hour')} before each visit` : 'Off';
}

export function listBusinessLinks(business, now) {
  return [
    {
      route: 'BusinessProfile',
      icon: 'storefront',
      hue: 'blue',
      title: 'Business profile',
      caption: 'Address, receipt footer and region',
    },
    {
      route: 'TaxAndTips',
      icon: 'calculator',
      hue: 'green',
      title: 'Tax and tips',
      caption: describeTaxAndTips(business),
    },
    {
      route: 'Subscription',
      icon: 'ribbon',
      hue: 'purple',
      title: 'Subscription',
      caption: describeSubscription(business, now),
    },
  ];
}

export function listBookingLinks(business) {
  return [
    {
      route: 'OpeningHours',
      icon: 'time',
      hue: 'orange',
      title: 'Opening hours',
      caption: describeOpeningHours(business),
    },
    { route: 'Rooms', icon: 'bed', hue: 'purple', title: 'Rooms', caption: 'Treatment rooms and machines' },
    {
      route: 'OnlineBooking',
      icon: 'globe',
      hue: 'blue',
      title: 'Online booking',
      caption: business.onlineBooking ? 'On' : 'Off',
    },
    {
      route: 'Reminders',
      icon: 'notifications',
      hue: 'pink',
      title: 'Reminders',
      caption: describeReminders(business),
    },
  ];
}

export const DATA_LINKS = [
  { route: 'ActivityLog', icon: 'list', hue: 'orange', title: 'Activity log', caption: 'Who changed what, and why' },
  { route: 'Import', icon: 'cloud-upload', hue: 'blue', title: 'Import', caption: 'Bring in your old system’s lists' },
  { route: 'Export', icon: 'download', hue: 'blue', title: 'Export', caption: 'Everything, as spreadsheet files' },
  { route: 'Duplicates', icon: 'git-merge', hue: 'pink', title: 'Duplicate customers', caption: 'Find and merge them' },
  { route: 'BookCheck', icon: 'shield-checkmark', hue: 'green', title: 'Check my books', caption: 'Test every total' },
];
