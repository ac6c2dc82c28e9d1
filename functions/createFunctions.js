import { createAuthFunctions } from './auth/index.js';
import { createBookingFunctions } from './bookings/index.js';
import { createCampaignFunctions } from './campaigns/index.js';
import { createImportFunctions } from './dataImport/index.js';
import { createJobFunctions } from './jobs/index.js';
import { createCallable } from './pipeline/createCallable.js';
import { runCommand } from './pipeline/runCommand.js';

/** Builds every Cloud Function, by name. The release and dev entries differ only in `dependencies`. */
export function createFunctions(dependencies) {
  return {
    runCommand: createCallable(dependencies, runCommand),
    ...createAuthFunctions(dependencies),
    ...createBookingFunctions(dependencies),
    ...createCampaignFunctions(dependencies),
    ...createImportFunctions(dependencies),
    ...createJobFunctions(dependencies),
  };
}
