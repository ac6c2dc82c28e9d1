/** Includes deactivated members. */
export const MAX_STAFF_COUNT = 500;
