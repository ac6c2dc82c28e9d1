// Erases everything on the running emulators, and fills the demo salon again.
import { createDemoSalon } from './demo/demoSalon.js';
import { clearEmulators } from './stack/clearEmulators.js';

await clearEmulators();
console.time('Filled the demo salon');
await createDemoSalon();
console.timeEnd('Filled the demo salon');
