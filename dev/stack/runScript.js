import { SetupError } from './preflight.js';

/**
 * Runs `main(onExit)`, then the cleanups that it registered with `onExit`, last first. They also run on a signal.
 */
export async function runScript(main) {
  const cleanups = [];
  let isExiting = false;

  async function exit(exitCode) {
    if (isExiting) return;
    isExiting = true;
    for (const cleanUp of cleanups.reverse()) await cleanUp();
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exit(130));
  try {
    await main((cleanUp) => cleanups.push(cleanUp));
    await exit(0);
  } catch (error) {
    if (!isExiting) console.error(error instanceof SetupError ? error.message : (error.shortMessage ?? error));
    await exit(1);
  }
}
