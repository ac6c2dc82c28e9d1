import { mergeFields } from '../mergeFields.js';
import { Refusal } from '../refusal.js';

export const CARD_TEMPLATE_DEFAULTS = {
  serviceId: null,
  sessions: null,
  creditValue: null,
  validDays: null,
  gift: false,
  active: true,
};

export const VOUCHER_DEFAULTS = {
  startsAt: null,
  endsAt: null,
  maxUses: null,
  used: 0,
  minSpend: 0,
  isPromotion: false,
  active: true,
};

const CLEARED_FIELDS_BY_KIND = {
  course: { creditValue: null, gift: false },
  prepaid: { serviceId: null, sessions: null },
};

export function planCardTemplate({ existing, fields }) {
  return {
    ...mergeFields({ defaults: CARD_TEMPLATE_DEFAULTS, existing, fields }),
    ...CLEARED_FIELDS_BY_KIND[fields.kind],
  };
}

/** `voucherWithCode` is the stored voucher that has `fields.code`, if any. */
export function planVoucher({ existing, fields, voucherWithCode, now }) {
  if (voucherWithCode && voucherWithCode.id !== existing?.id) {
    throw new Refusal('voucher_code_taken', { field: 'code' });
  }

  const voucher = mergeFields({ defaults: { ...VOUCHER_DEFAULTS, createdAt: now }, existing, fields });
  if (voucher.startsAt && voucher.endsAt && voucher.endsAt < voucher.startsAt) {
    throw new Refusal('voucher_ends_before_start', { field: 'endsAt' });
  }
  return voucher;
}
