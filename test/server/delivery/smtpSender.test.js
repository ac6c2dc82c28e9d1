import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpSender } from '../../../functions/delivery/smtpSender.js';

jest.mock('firebase-functions/logger');

const HOST = '127.0.0.1';
const STALL_SETTINGS = { timeoutMs: 1500 };

let server;
let sockets;
let receivedMessages;

const createSmtpError = (responseCode) => Object.assign(new Error('Refused by the test server'), { responseCode });
const destroySockets = () => sockets.forEach((socket) => socket.destroy());

async function recordMessage(stream, _session, callback) {
  receivedMessages.push(await simpleParser(stream));
  callback();
}

/** Starts a loopback server with `serverOptions`, and resolves to a sender that uses it. */
async function startServer(serverOptions = {}, senderSettings = {}) {
  sockets = [];
  receivedMessages = [];
  server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: recordMessage,
    ...serverOptions,
  });
  server.server.on('connection', (socket) => sockets.push(socket));
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.server.address();
  return createSmtpSender({ host: HOST, port, from: 'Bluebell <hello@example.com>', ...senderSettings });
}

function stopServer() {
  destroySockets();
  return new Promise((resolve) => server.close(resolve));
}

const sendGreeting = (sender, options) => sender.send('linh@example.com', 'Hello', { subject: 'Hi', ...options });

afterEach(stopServer);

describe('a server that accepts', () => {
  test('receives the subject and text unchanged', async () => {
    const sender = await startServer();
    const text = 'Cắt & Gội <VIP> "5"';

    expect(await sender.send('linh@example.com', text, { subject: text })).toEqual({ ok: true });

    expect(receivedMessages).toMatchObject([{ subject: text, text: expect.stringContaining(text) }]);
  });

  test("receives our From and the salon's Reply-To", async () => {
    await sendGreeting(await startServer(), { replyTo: 'salon@example.com' });

    expect(receivedMessages).toMatchObject([
      { from: { value: [{ address: 'hello@example.com' }] }, replyTo: { text: 'salon@example.com' } },
    ]);
  });

  test('receives both RFC 8058 headers for an unsubscribeUrl', async () => {
    await sendGreeting(await startServer(), { unsubscribeUrl: 'https://example.com/u?t=1' });

    expect(receivedMessages[0].headerLines.map(({ line }) => line)).toEqual(
      expect.arrayContaining([
        'List-Unsubscribe: <https://example.com/u?t=1>',
        'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
      ]),
    );
  });

  test('receives a line break in the subject as text', async () => {
    await sendGreeting(await startServer(), { subject: 'Hi\r\nX-Extra: 1' });

    expect(receivedMessages).toMatchObject([{ subject: 'Hi X-Extra: 1' }]);
  });

  test('is not contacted for a list of addresses', async () => {
    const sender = await startServer();

    expect(await sender.send('a@example.com,b@example.com', 'Hello')).toEqual({ ok: false, error: 'rejected' });
    expect(sockets).toEqual([]);
  });

  test('is not sent the password without TLS when requireTls is set', async () => {
    const onAuth = jest.fn();
    const sender = await startServer({ onAuth }, { user: 'bluebell', password: 'secret', requireTls: true });

    expect(await sendGreeting(sender)).toEqual({ ok: false, error: 'unavailable' });
    expect(onAuth).not.toHaveBeenCalled();
  });
});

describe('a server that refuses', () => {
  test.each([
    ['onRcptTo', 550, 'rejected'],
    ['onRcptTo', 451, 'unavailable'],
    ['onMailFrom', 550, 'unavailable'],
  ])('in %s with %d gives %s', async (hookName, responseCode, error) => {
    const refuseCommand = (_argument, _session, callback) => callback(createSmtpError(responseCode));
    const sender = await startServer({ [hookName]: refuseCommand });

    expect(await sendGreeting(sender)).toEqual({ ok: false, error });
  });

  test.each([
    [554, 'rejected'],
    [452, 'unavailable'],
  ])('the body with %d gives %s', async (responseCode, error) => {
    const onData = (stream, _session, callback) =>
      stream.resume().on('end', () => callback(createSmtpError(responseCode)));

    expect(await sendGreeting(await startServer({ onData }))).toEqual({ ok: false, error });
  });

  test('the credentials gives unavailable', async () => {
    const onAuth = (_credentials, _session, callback) => callback(createSmtpError(535));
    const sender = await startServer({ onAuth }, { user: 'bluebell', password: 'wrong' });

    expect(await sendGreeting(sender)).toEqual({ ok: false, error: 'unavailable' });
  });

  test('the connection gives unavailable', async () => {
    const sender = await startServer();
    await stopServer();

    expect(await sendGreeting(sender)).toEqual({ ok: false, error: 'unavailable' });
  });
});

describe('a server that stalls', () => {
  test('before the greeting gives unavailable', async () => {
    const sender = await startServer({ onConnect: () => {} }, STALL_SETTINGS);

    expect(await sendGreeting(sender)).toEqual({ ok: false, error: 'unavailable' });
  });

  test('after the body gives unknown', async () => {
    const sender = await startServer({ onData: (stream) => stream.resume() }, STALL_SETTINGS);

    expect(await sendGreeting(sender)).toEqual({ ok: false, error: 'unknown' });
  });
});

describe('a server that drops the connection', () => {
  test('before the body gives unavailable', async () => {
    const sender = await startServer({ onRcptTo: destroySockets });

    expect(await sendGreeting(sender)).toEqual({ ok: false, error: 'unavailable' });
  });

  test('after the body gives unknown', async () => {
    const sender = await startServer({ onData: (stream) => stream.resume().on('end', destroySockets) });

    expect(await sendGreeting(sender)).toEqual({ ok: false, error: 'unknown' });
  });
});
