// A business is migrated by the first request that needs the current format. Other requests never wait for it.
import { hasCurrentFormat } from '../domain/business/dataFormat.js';
import { migrateBusiness } from './migrateBusiness.js';

class OutdatedFormatError extends Error {}

/** Call it within `runWithCurrentFormat`, before reading records that an older format lacks. */
export function assertCurrentFormat(business) {
  if (hasCurrentFormat(business)) return;
  throw new OutdatedFormatError(`Outdated dataFormatVersion=${business.dataFormatVersion}: businessId=${business.id}`);
}

/** Runs `operation()`. If it fails `assertCurrentFormat`, migrates the business and runs it again. */
export async function runWithCurrentFormat(db, businessId, operation) {
  try {
    return await operation();
  } catch (error) {
    if (!(error instanceof OutdatedFormatError)) throw error;
    await migrateBusiness(db, businessId);
    return operation();
  }
}
