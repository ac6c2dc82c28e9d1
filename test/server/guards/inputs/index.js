import { createCalendarInputs } from './calendar.js';
import { createCashBookInputs } from './cashBook.js';
import { createCatalogInputs } from './catalog.js';
import { createClinicalInputs } from './clinical.js';
import { createCustomerInputs } from './customers.js';
import { createSaleInputs } from './sales.js';
import { createSettingsInputs } from './settings.js';
import { createTeamInputs } from './team.js';

/** A case is named `command`, or `command: variant` when a command has several. */
export function getCommandName(caseName) {
  return caseName.split(':')[0];
}

/** A valid input for each case, from the `ids` of a populated salon. Together they set every field of every command. */
export function createCommandInputs(ids) {
  return {
    ...createCalendarInputs(ids),
    ...createCashBookInputs(ids),
    ...createCatalogInputs(ids),
    ...createClinicalInputs(ids),
    ...createCustomerInputs(ids),
    ...createSaleInputs(ids),
    ...createSettingsInputs(ids),
    ...createTeamInputs(ids),
  };
}
