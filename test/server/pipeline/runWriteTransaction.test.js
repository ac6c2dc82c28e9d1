import { db } from '../../../dev/emulatorAdmin.js';
import { runWriteTransaction } from '../../../functions/pipeline/runWriteTransaction.js';

const CLOSED_ERROR = new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.');

test('restarts an operation whose transaction was closed', async () => {
  const operation = jest.fn().mockRejectedValueOnce(CLOSED_ERROR).mockResolvedValue('committed');

  expect(await runWriteTransaction(db, operation)).toBe('committed');
});

test('rejects when every restart is closed too', async () => {
  await expect(runWriteTransaction(db, () => Promise.reject(CLOSED_ERROR))).rejects.toBe(CLOSED_ERROR);
});

test('does not restart after another error', async () => {
  const operation = jest.fn().mockRejectedValueOnce(new RangeError('Out of range')).mockResolvedValue('committed');

  await expect(runWriteTransaction(db, operation)).rejects.toThrow('Out of range');
});
