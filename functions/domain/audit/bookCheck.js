import { meanBy } from 'remeda';
import { CHECK_NAMES } from './schemas.js';

/** Further findings of a check are counted but not kept, so that memory use stays bounded. */
export const MAX_FINDINGS_PER_CHECK = 50;

export const INITIAL_RESULTS = CHECK_NAMES.map((check) => ({
  check,
  cursor: null,
  isDone: false,
  checkedCount: 0,
  totalCount: 0,
  findingCount: 0,
  findings: [],
}));

function addPage(result, page) {
  return {
    check: result.check,
    cursor: page.nextCursor,
    isDone: page.nextCursor === null,
    checkedCount: result.checkedCount + page.checkedCount,
    totalCount: page.totalCount ?? result.totalCount,
    findingCount: result.findingCount + page.findings.length,
    findings: [...result.findings, ...page.findings].slice(0, MAX_FINDINGS_PER_CHECK),
  };
}

/**
 * Runs every check through `fetchPage(input)`, which sends the `checkBooks` command, and resolves to one result per
 * check. `onProgress` receives the results after each page; pass those as `startResults` to resume from that page.
 * It stops early once `signal` is aborted.
 */
export async function runBookCheck({ fetchPage, onProgress, signal, startResults = INITIAL_RESULTS }) {
  const results = [...startResults];
  for (const index of results.keys()) {
    while (!results[index].isDone && !signal?.aborted) {
      const { check, cursor } = results[index];
      results[index] = addPage(results[index], await fetchPage({ check, cursor }));
      onProgress?.([...results]);
    }
  }
  return results;
}

/** Each check has an equal share. */
export function getProgressFraction(results) {
  return meanBy(results, ({ isDone, checkedCount, totalCount }) => {
    if (isDone) return 1;
    return totalCount > 0 ? Math.min(checkedCount / totalCount, 1) : 0;
  });
}
