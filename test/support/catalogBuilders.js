// Each builder resolves to the stored record.

export async function addService(salon, overrides = {}) {
  const input = { name: 'Hot stone massage', category: 'Massage', durationMin: 60, price: 500_000, ...overrides };
  const { id } = await salon.runCommand('saveService', input);
  return salon.getRecord('services', id);
}

async function addCardTemplate(salon, input) {
  const { id } = await salon.runCommand('saveCardTemplate', input);
  return salon.getRecord('cardTemplates', id);
}

/** `overrides.serviceId` is required. */
export function addCourseTemplate(salon, overrides) {
  const defaults = { kind: 'course', name: 'Ten massages', sessions: 10, price: 4_000_000, validDays: 365 };
  return addCardTemplate(salon, { ...defaults, ...overrides });
}

/** Pass `gift: true` for a gift voucher. */
export function addPrepaidTemplate(salon, overrides = {}) {
  const defaults = { kind: 'prepaid', name: 'Silver card', price: 1_000_000, creditValue: 1_000_000 };
  return addCardTemplate(salon, { ...defaults, ...overrides });
}

export async function addVoucher(salon, overrides = {}) {
  const { id } = await salon.runCommand('saveVoucher', { code: 'SPRING10', type: 'percent', value: 10, ...overrides });
  return salon.getRecord('vouchers', id);
}
