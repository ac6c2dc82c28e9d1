/** Adds a practitioner without an e-mail address, and returns their id. */
export async function addStaff(salon, overrides = {}) {
  const { id } = await salon.runCommand('saveStaff', { name: 'Mai Pham', role: 'practitioner', ...overrides });
  return id;
}

/** Edits one of `salon.staff`, for example `updateStaff(salon, 'practitioner', { commissionRates: { service: 20 } })`. */
export function updateStaff(salon, alias, fields) {
  const { id, name } = salon.staff[alias];
  return salon.runCommand('saveStaff', { id, name, ...fields });
}
