/** Firestore's limit on the values of an `in` or `array-contains-any` filter. */
export const MAX_DISJUNCTION_SIZE = 30;

/** Without a `staffId` there is no condition, so the query covers every member. */
export function listStaffConditions(staffId) {
  return staffId ? [['staffId', '==', staffId]] : [];
}
