import { warn } from 'firebase-functions/logger';
import { emailSchema } from '../domain/fieldSchemas.js';
import { SECOND_MS } from '../domain/time/durations.js';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const IMPLICIT_TLS_PORT = 465;
// A 5xx reply to any other command, such as AUTH or MAIL FROM, concerns the deployment and not the recipient.
const RECIPIENT_COMMANDS = ['RCPT TO', 'DATA'];

function buildTransportOptions({ host, port, user, password, requireTls, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  return {
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: requireTls,
    auth: user ? { user, pass: password } : undefined,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  };
}

function classifyError({ responseCode, command }, wasBodySent) {
  if (responseCode >= 500 && RECIPIENT_COMMANDS.includes(command)) return 'rejected';
  return wasBodySent && !responseCode ? 'unknown' : 'unavailable';
}

/** Opens one connection per message, because a pool resends a message whose connection was dropped. */
async function sendMessage(transportOptions, message) {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport(transportOptions);
  let wasBodySent = false;
  transport.use('stream', (mail, next) => {
    mail.message.processFunc((stream) => stream.once('end', () => (wasBodySent = true)));
    next();
  });

  try {
    await transport.sendMail(message);
    return { ok: true };
  } catch (error) {
    warn('SMTP send failed', { code: error.code, command: error.command, responseCode: error.responseCode });
    return { ok: false, error: classifyError(error, wasBodySent) };
  }
}

/** `send` resolves to `{ ok: true }` or `{ ok: false, error: 'rejected' | 'unavailable' | 'unknown' }`. */
export function createSmtpSender({ from, ...connectionSettings }) {
  const transportOptions = buildTransportOptions(connectionSettings);
  return {
    async send(to, body, { subject, html, replyTo, unsubscribeUrl } = {}) {
      // Nodemailer would parse a comma in `to` as a list of recipients.
      if (!emailSchema.safeParse(to).success) return { ok: false, error: 'rejected' };
      const list = unsubscribeUrl ? { unsubscribe: unsubscribeUrl, unsubscribePost: true } : undefined;
      return sendMessage(transportOptions, { from, to, replyTo, subject, text: body, html, list });
    },
  };
}
