import { runBookCheck } from '../../functions/domain/audit/bookCheck.js';

/**
 * Runs every page of `checkBooks` as the owner. Resolves to `[{ check, refKind, refId, label, mismatches }]`,
 * which is empty when the books agree.
 */
export async function listBookFindings(salon) {
  const results = await runBookCheck({ fetchPage: (input) => salon.runCommand('checkBooks', input) });
  return results.flatMap(({ check, findings }) => findings.map((finding) => ({ check, ...finding })));
}
