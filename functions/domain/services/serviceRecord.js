import { mergeFields } from '../mergeFields.js';
import { parseInput } from '../refusal.js';
import { saveServiceSchema } from './schemas.js';

export const SERVICE_DEFAULTS = {
  category: '',
  commissionType: 'percent',
  commissionValue: 0,
  consumables: [],
  cleanupMin: 0,
  roomIds: [],
  isClinical: false,
  consentText: '',
  active: true,
};

export function planService({ existing, fields }) {
  const service = mergeFields({ defaults: SERVICE_DEFAULTS, existing, fields });
  // An edit may send only one of commissionType and commissionValue, so the merged pair is validated again.
  const { commissionType, commissionValue } = service;
  parseInput(saveServiceSchema, { ...fields, commissionType, commissionValue });
  return service;
}
