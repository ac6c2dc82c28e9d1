// `npm test`: every suite, against one backend that it starts and stops.
import { execa } from 'execa';
import { createDemoSalon } from '../dev/demo/demoSalon.js';
import { startBackend } from '../dev/stack/backend.js';
import { getChromiumOptions } from '../dev/stack/chromium.js';
import { assertPortsFree } from '../dev/stack/preflight.js';
import { runScript } from '../dev/stack/runScript.js';

await runScript(async (onExit) => {
  function runProgram(program, ...args) {
    const subprocess = execa(program, args, { preferLocal: true, stdio: 'inherit' });
    onExit(() => subprocess.kill());
    return subprocess;
  }

  getChromiumOptions();
  await assertPortsFree(['app']);
  await startBackend({ onExit });
  await runProgram('jest', '--selectProjects', 'domain', 'server');
  await createDemoSalon();
  await runProgram('jest', '--selectProjects', 'ios', 'android');
  await runProgram('playwright', 'test');
  await runProgram('node', 'test/checkIndexes.js');
});
