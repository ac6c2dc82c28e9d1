import { getProgressFraction, MAX_FINDINGS_PER_CHECK, runBookCheck } from './bookCheck.js';

const LAST_PAGE = { findings: [], checkedCount: 1, totalCount: 1, nextCursor: null };

test('a run resumes from the page that failed', async () => {
  const onProgress = jest.fn();
  const failingFetch = jest
    .fn()
    .mockResolvedValueOnce({ ...LAST_PAGE, nextCursor: 'invoice-150' })
    .mockRejectedValue(new Error('timeout'));
  await expect(runBookCheck({ fetchPage: failingFetch, onProgress })).rejects.toThrow('timeout');
  const fetchPage = jest.fn().mockResolvedValue(LAST_PAGE);

  await runBookCheck({ fetchPage, startResults: onProgress.mock.lastCall[0] });

  expect(fetchPage).toHaveBeenNthCalledWith(1, { check: 'invoices', cursor: 'invoice-150' });
});

test('an aborted run fetches no further page', async () => {
  const controller = new AbortController();
  const fetchPage = jest.fn().mockResolvedValue(LAST_PAGE);

  await runBookCheck({ fetchPage, signal: controller.signal, onProgress: () => controller.abort() });

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

test('findings beyond the limit are counted but not kept', async () => {
  const [result] = await runBookCheck({ fetchPage: () => ({ ...LAST_PAGE, findings: Array(80).fill({}) }) });

  expect(result.findingCount).toBe(80);
  expect(result.findings).toHaveLength(MAX_FINDINGS_PER_CHECK);
});

test('progress includes the checked part of the running check', () => {
  const results = [
    { isDone: true, checkedCount: 0, totalCount: 0 },
    { isDone: false, checkedCount: 150, totalCount: 300 },
    { isDone: false, checkedCount: 0, totalCount: 0 },
  ];

  expect(getProgressFraction(results)).toBe(0.5);
});
