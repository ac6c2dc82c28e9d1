import { execa } from 'execa';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CLI_ENVIRONMENT, HOST, PROJECT_ID } from '../environment.js';
import { SetupError } from './preflight.js';

const CONFIG_PATH = 'firebase.dev.json';
const LAN_CONFIG_PATH = 'firebase.lan.json';
const CLI_SETTINGS_DIRECTORY = path.resolve('.cache/firebase-cli');
const READY_TEXT = 'All emulators ready';
export const EMULATOR_LOG_PATH = 'emulators.log';

/** The CLI takes hosts only from a config file, which must be in the project's root. */
async function writeLanConfig() {
  const configText = await readFile(CONFIG_PATH, 'utf8');
  await writeFile(LAN_CONFIG_PATH, configText.replaceAll(HOST, '0.0.0.0'));
  return LAN_CONFIG_PATH;
}

/** Settings of its own keep the CLI from the developer's credentials, and from fetching its message of the day. */
async function writeCliSettings() {
  await mkdir(`${CLI_SETTINGS_DIRECTORY}/configstore`, { recursive: true });
  const settings = { motd: { fetched: Date.now() }, usage: false };
  await writeFile(`${CLI_SETTINGS_DIRECTORY}/configstore/firebase-tools.json`, JSON.stringify(settings));
}

function listDataArguments(dataDirectory) {
  if (!dataDirectory) return [];
  return [`--export-on-exit=${dataDirectory}`, ...(existsSync(dataDirectory) ? [`--import=${dataDirectory}`] : [])];
}

/** Resolves once the emulators are ready. With `dataDirectory`, they load their data from it and save it on exit. */
export async function startEmulators({ dataDirectory, isLan, onExit }) {
  const configPath = isLan ? await writeLanConfig() : CONFIG_PATH;
  await writeCliSettings();
  const cli = execa(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${configPath}`,
      ...listDataArguments(dataDirectory),
    ],
    {
      // Detached from the terminal, because a second SIGINT makes the CLI quit without saving.
      detached: true,
      env: { ...CLI_ENVIRONMENT, XDG_CONFIG_HOME: CLI_SETTINGS_DIRECTORY, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
    },
  );
  onExit(async () => {
    cli.kill('SIGINT');
    await cli;
  });

  cli.all.pipe(createWriteStream(EMULATOR_LOG_PATH));
  await new Promise((resolve, reject) => {
    cli.all.on('data', (output) => String(output).includes(READY_TEXT) && resolve());
    cli.then(() => reject(new SetupError(`The emulators did not start: see ${EMULATOR_LOG_PATH}.`)));
  });
}
