import { HOST, PORTS, PROJECT_ID } from '../environment.js';

export async function clearEmulators() {
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  await fetch(`http://${HOST}:${PORTS.firestore}/${projectPath}/databases/(default)/documents`, { method: 'DELETE' });
  await fetch(`http://${HOST}:${PORTS.auth}/${projectPath}/accounts`, { method: 'DELETE' });
}
