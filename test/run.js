// `npm test`: every suite, against one backend that it starts and stops.
import { execa } from 'execa';
import { createDemoSalon } from '../dev/demo/demoSalon.js';
import { startBackend } from '../dev/stack/backend.js';
import { getChromiumOptions } from '../dev/stack/chromium.js';
import { clearEmulators } from '../dev/stack/clearEmulators.js';
import { assertPortsFree } from '../dev/stack/preflight.js';
import { runScript } from '../dev/stack/runScript.js';
import { buildWebApp } from '../dev/stack/webBuild.js';

async function runPhase(name, operation) {
  console.time(name);
  await operation();
  console.timeEnd(name);
}

await runScript(async (onExit) => {
  function runProgram(program, ...args) {
    const subprocess = execa(program, args, { env: { SKIP_WEB_BUILD: '1' }, preferLocal: true, stdio: 'inherit' });
    onExit(() => subprocess.kill());
    return subprocess;
  }

  getChromiumOptions();
  await assertPortsFree(['app']);
  await runPhase('Backend and web build', () => Promise.all([startBackend({ onExit }), buildWebApp()]));
  await runPhase('Domain and server tests', () => runProgram('jest', '--selectProjects', 'domain', 'server'));
  // The emulator scans a collection across all businesses, so the salons of finished tests slow every query.
  await clearEmulators();
  await runPhase('Demo salon', createDemoSalon);
  // One worker for each platform: on an empty cache, a third would compile the same files again.
  await runPhase('Phone tests', () => runProgram('jest', '--maxWorkers=2', '--selectProjects', 'ios', 'android'));
  await runPhase('Browser tests', () => runProgram('playwright', 'test'));
  await runProgram('node', 'test/checkIndexes.js');
});
