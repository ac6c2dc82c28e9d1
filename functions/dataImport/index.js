import { createCallable } from '../pipeline/createCallable.js';

// A file at the row limit peaks too near 256 MiB to leave a margin for longer rows.
const READ_OPTIONS = { memory: '512MiB', concurrency: 1, timeoutSeconds: 120 };

/** Loads the file parsers on first use, so that no other function pays for them at start-up. */
async function readImportFile(dependencies, request) {
  const handlerModule = await import('./readImportFile.js');
  return handlerModule.readImportFile(dependencies, request);
}

export function createImportFunctions(dependencies) {
  // Not a command, because parsing takes most of an instance's memory and would stall the tills that share it.
  return { readImportFile: createCallable(dependencies, readImportFile, READ_OPTIONS) };
}
