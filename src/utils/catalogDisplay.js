const PRODUCT_SYMBOL = { icon: 'cube', hue: 'green' };
const CLINICAL_SYMBOL = { icon: 'medkit', hue: 'purple' };
const DEFAULT_SERVICE_SYMBOL = { icon: 'flower', hue: 'blue' };

const SERVICE_SYMBOL_RULES = [
  { pattern: /fac(e|ial)|skin|make-?up/i, symbol: { icon: 'sparkles', hue: 'pink' } },
  { pattern: /nail|manicure|pedicure/i, symbol: { icon: 'hand-left', hue: 'orange' } },
  { pattern: /hair|barber|cut/i, symbol: { icon: 'cut', hue: 'green' } },
  { pattern: /brow|lash/i, symbol: { icon: 'eye', hue: 'purple' } },
];

export const TEMPLATE_GROUPS = {
  course: { label: 'Course cards', noun: 'course card', symbol: { icon: 'albums', hue: 'blue' } },
  prepaid: { label: 'Prepaid cards', noun: 'prepaid card', symbol: { icon: 'wallet', hue: 'orange' } },
  gift: { label: 'Gift vouchers', noun: 'gift voucher', symbol: { icon: 'gift', hue: 'pink' } },
};

export const ARCHIVED_BADGE = { label: 'Archived', hue: 'grey' };

/** Returns the template's key in TEMPLATE_GROUPS. */
export function getTemplateGroup(template) {
  return template.gift ? 'gift' : template.kind;
}

/** Returns `{ icon, hue }`. `service` is undefined until the catalog has loaded. */
export function getServiceSymbol(service) {
  if (!service) return DEFAULT_SERVICE_SYMBOL;
  if (service.isClinical) return CLINICAL_SYMBOL;
  const rule = SERVICE_SYMBOL_RULES.find(({ pattern }) => pattern.test(service.category || service.name));
  return rule?.symbol ?? DEFAULT_SERVICE_SYMBOL;
}

/** Returns `{ icon, hue }` for a catalog item. `kind` is that of a cart line. */
export function getItemSymbol(kind, item) {
  if (kind === 'product') return PRODUCT_SYMBOL;
  return kind === 'card' ? TEMPLATE_GROUPS[getTemplateGroup(item)].symbol : getServiceSymbol(item);
}
