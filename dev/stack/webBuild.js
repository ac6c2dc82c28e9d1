import { execa } from 'execa';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { CLI_ENVIRONMENT, HOST, PORTS } from '../environment.js';

export const WEB_BUILD_DIRECTORY = path.resolve('dev/app/dist');

/** Makes a production web build of the dev entry, for the browser tests and the benchmark. */
export async function buildWebApp() {
  await execa('expo', ['export', '--platform=web', 'dev/app'], {
    env: CLI_ENVIRONMENT,
    preferLocal: true,
    stderr: 'inherit',
  });
}

export async function serveWebApp() {
  const server = createServer(sirv(WEB_BUILD_DIRECTORY, { single: true, dev: true })).listen(PORTS.app, HOST);
  await once(server, 'listening');
  return server.unref();
}
