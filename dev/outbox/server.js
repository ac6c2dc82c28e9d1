import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { listDemoLogins } from '../demo/demoSalon.js';
import { HOST, PORTS } from '../environment.js';
import { renderOutboxPage } from './page.js';

function createSmtpServer(messages) {
  async function receiveMail(stream, session) {
    const { subject, text = '' } = await simpleParser(stream);
    for (const { address } of session.envelope.rcptTo) {
      messages.push({ channel: 'email', to: address, subject, text: text.trimEnd() });
    }
  }
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => receiveMail(stream, session).then(() => callback(), callback),
  }).on('error', (error) => console.warn('SMTP connection failed:', error.message));
}

function createHttpServer(messages) {
  const toJson = (value) => ({ contentType: 'application/json', body: JSON.stringify(value) });
  const handlers = {
    'GET /': () => ({ contentType: 'text/html; charset=utf-8', body: renderOutboxPage(messages) }),
    'GET /messages': () => toJson(messages),
    'GET /logins': async () => toJson(await listDemoLogins()),
    'POST /sms': async (request) => {
      const { to, body } = await readJson(request);
      messages.push({ channel: 'sms', to, subject: null, text: body });
      return toJson({ ok: true });
    },
  };

  return createServer(async (request, response) => {
    const handleRequest = handlers[`${request.method} ${request.url}`];
    if (!handleRequest) return response.writeHead(404).end();
    try {
      const { contentType, body } = await handleRequest(request);
      return response.writeHead(200, { 'Content-Type': contentType, 'Access-Control-Allow-Origin': '*' }).end(body);
    } catch (error) {
      return response.writeHead(500).end(error.message);
    }
  });
}

/** Stands in for the mail server and the SMS gateway, and shows what they received. */
export async function startOutbox({ httpHost }) {
  const messages = [];
  await Promise.all([
    once(createSmtpServer(messages).listen(PORTS.smtp, HOST), 'listening'),
    once(createHttpServer(messages).listen(PORTS.outbox, httpHost), 'listening'),
  ]);
}
