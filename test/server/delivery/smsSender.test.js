import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { createSmsSender } from '../../../functions/delivery/smsSender.js';

jest.mock('firebase-functions/logger');

const HOST = '127.0.0.1';

let server;
let receivedRequests;

/** Starts a loopback gateway that answers with `writeResponse(response)`, and resolves to a sender that uses it. */
async function startGateway(writeResponse, settings = {}) {
  receivedRequests = [];
  server = createServer(async (request, response) => {
    receivedRequests.push({ headers: request.headers, body: await readText(request) });
    writeResponse(response);
  });
  await once(server.listen(0, HOST), 'listening');
  const url = `http://${HOST}:${server.address().port}/messages`;
  return createSmsSender({ url, authorization: 'Bearer test-key', from: 'Bluebell', ...settings });
}

function stopGateway() {
  server.closeAllConnections();
  return new Promise((resolve) => server.close(resolve));
}

const acceptMessage = (response) => response.writeHead(201).end('{}');
const sendGreeting = (sender) => sender.send('+84912345678', 'Chào & "Linh"');

afterEach(stopGateway);

test('reports an accepted message', async () => {
  expect(await sendGreeting(await startGateway(acceptMessage))).toEqual({ ok: true });
});

test('sends the Authorization header', async () => {
  await sendGreeting(await startGateway(acceptMessage));

  expect(receivedRequests).toMatchObject([{ headers: { authorization: 'Bearer test-key' } }]);
});

test('posts JSON by default', async () => {
  await sendGreeting(await startGateway(acceptMessage));

  expect(JSON.parse(receivedRequests[0].body)).toEqual({ to: '+84912345678', from: 'Bluebell', body: 'Chào & "Linh"' });
});

test("posts a form with the gateway's own field names", async () => {
  const settings = { format: 'form', toField: 'To', fromField: 'From', bodyField: 'Body' };

  await sendGreeting(await startGateway(acceptMessage, settings));

  const fields = Object.fromEntries(new URLSearchParams(receivedRequests[0].body));
  expect(fields).toEqual({ To: '+84912345678', From: 'Bluebell', Body: 'Chào & "Linh"' });
});

test.each([
  [400, 'rejected'],
  [422, 'rejected'],
  [401, 'unavailable'],
  [429, 'unavailable'],
  [503, 'unavailable'],
  [504, 'unknown'],
])('reports status %d as %s', async (status, error) => {
  const sender = await startGateway((response) => response.writeHead(status).end());

  expect(await sendGreeting(sender)).toEqual({ ok: false, error });
});

test('reports a refused connection as unavailable', async () => {
  const sender = await startGateway(acceptMessage);
  await stopGateway();

  expect(await sendGreeting(sender)).toEqual({ ok: false, error: 'unavailable' });
});

test('reports a gateway that stalls as unknown', async () => {
  const sender = await startGateway(() => {}, { timeoutMs: 300 });

  expect(await sendGreeting(sender)).toEqual({ ok: false, error: 'unknown' });
});

test('reports a connection dropped after the request as unknown', async () => {
  const sender = await startGateway((response) => response.destroy());

  expect(await sendGreeting(sender)).toEqual({ ok: false, error: 'unknown' });
});
