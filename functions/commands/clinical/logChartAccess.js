import { createHash } from 'node:crypto';
import { MINUTE_MS } from '../../domain/time/durations.js';

/**
 * Records that the caller read the charts of `customerIds`. `purpose` is `view`, `export`, `note` or `register`.
 * Identical reads within one clock minute, such as the pages of an export, share an id and so one entry.
 */
export function logChartAccess({ store, caller, now }, { customerIds, purpose }) {
  const entry = { staffId: caller.id, customerIds, purpose };
  const minute = Math.floor(now / MINUTE_MS);
  const id = createHash('sha256')
    .update(JSON.stringify([entry, minute]))
    .digest('hex');
  store.set('chartAccessLog', id, { ...entry, at: now });
}
