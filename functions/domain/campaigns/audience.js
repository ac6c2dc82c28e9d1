import { firstBy, unique } from 'remeda';
import { findContactProblem, getAddress } from '../messages/contact.js';
import { getCardStatus } from '../posting/cardBalance.js';
import { addDays } from '../time/days.js';
import { getDayEnd } from '../time/zonedTime.js';
import { getFirstName } from './placeholders.js';

const MAX_LISTED_EXCLUSIONS = 50;

export function hasCardCondition(filter) {
  return Boolean(filter.hasActiveCard || filter.cardEndingDays);
}

export function matchesCardConditions(card, { filter, today }) {
  if (getCardStatus(card, today) !== 'active') return false;
  if (!filter.cardEndingDays) return true;
  return card.expiresAt !== null && card.expiresAt <= addDays(today, filter.cardEndingDays);
}

/** The last day that is at least `dayCount` days ago, and the instant at which it ends. */
export function getAbsenceCutoff(dayCount, { business, today }) {
  const cutoffDay = addDays(today, -dayCount);
  return { cutoffDay, cutoffTime: getDayEnd(cutoffDay, business.timezone) };
}

/** A customer who has never visited counts from the day on which they were added. */
function createAbsenceCondition({ cutoffDay, cutoffTime }) {
  return ({ lastVisitDay, createdAt }) => (lastVisitDay ? lastVisitDay <= cutoffDay : createdAt < cutoffTime);
}

/** `cardHolderIds` is the Set of customers with a card that passes `matchesCardConditions`. */
export function createCustomerFilter(filter, { business, today, cardHolderIds }) {
  const conditions = [
    filter.birthdayThisMonth && ((customer) => customer.birthMonth === Number(today.slice(5, 7))),
    filter.noVisitDays && createAbsenceCondition(getAbsenceCutoff(filter.noVisitDays, { business, today })),
    filter.serviceId && ((customer) => customer.serviceIds.includes(filter.serviceId)),
    hasCardCondition(filter) && ((customer) => cardHolderIds.has(customer.id)),
  ].filter(Boolean);
  return (customer) => conditions.every((isMet) => isMet(customer));
}

/** `contactFacts` is `{ channel, business, now }`. Returns null for a customer who may get marketing messages. */
export function findExclusionReason(customer, contactFacts) {
  return customer.marketingOptIn ? findContactProblem(customer, contactFacts) : 'no_consent';
}

/** Splits the customers who match a filter into `recipients`, one per address, and `excludedIdsByReason`. */
export function selectRecipients(customers, contactFacts) {
  const recipientsByAddress = new Map();
  const excludedIdsByReason = {};
  for (const customer of customers) {
    const address = getAddress(customer, contactFacts.channel);
    const duplicateReason = recipientsByAddress.has(address) ? 'shared_address' : null;
    const reason = findExclusionReason(customer, contactFacts) ?? duplicateReason;
    if (reason) (excludedIdsByReason[reason] ??= []).push(customer.id);
    else recipientsByAddress.set(address, customer);
  }
  return { recipients: [...recipientsByAddress.values()], excludedIdsByReason };
}

/** The names that make `{name}` and `{first_name}` longest, for the form's character count. */
function listLongestNames(names) {
  if (names.length === 0) return [];
  return unique([
    firstBy(names, [(name) => name.length, 'desc']),
    firstBy(names, [(name) => getFirstName(name).length, 'desc']),
  ]);
}

export function summarizeAudience({ recipients, excludedIdsByReason }) {
  const names = recipients.map((customer) => customer.name);
  return {
    count: recipients.length,
    sampleName: names[0] ?? null,
    longestNames: listLongestNames(names),
    exclusions: Object.entries(excludedIdsByReason).map(([reason, customerIds]) => ({
      reason,
      count: customerIds.length,
      customerIds: customerIds.slice(0, MAX_LISTED_EXCLUSIONS),
    })),
  };
}
