import { buildWebApp, serveWebApp } from '../../dev/stack/webBuild.js';

export default async function setUpBrowserTests() {
  if (!process.env.SKIP_WEB_BUILD) await buildWebApp();
  await serveWebApp();
}
