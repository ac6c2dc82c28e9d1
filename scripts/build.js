// Exports the release entry for web, iOS and Android into dist/.
import { execa } from 'execa';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

if (existsSync('.env')) process.loadEnvFile('.env');

const settingNames = Object.keys(parseEnv(readFileSync('.env.example', 'utf8')));
const missingNames = settingNames.filter((name) => !process.env[name]);
if (missingNames.length > 0) {
  console.error(`Set ${missingNames.join(', ')} in the environment or in .env: see .env.example.`);
  process.exit(1);
}

// The Hermes compiler has no Linux build for Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
// --clear, because Metro's cache holds files with the settings of an earlier build inlined.
const { exitCode } = await execa('expo', ['export', '--platform=all', '--clear', ...bytecodeFlags], {
  preferLocal: true,
  stdio: 'inherit',
  reject: false,
});
process.exitCode = exitCode ?? 1;
