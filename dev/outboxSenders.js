import { createSmsSender } from '../functions/delivery/smsSender.js';
import { createSmtpSender } from '../functions/delivery/smtpSender.js';
import { HOST, OUTBOX_URL, PORTS } from './environment.js';

/** The release's senders, pointed at the local outbox. */
export const outboxSenders = {
  email: createSmtpSender({
    host: HOST,
    port: PORTS.smtp,
    from: 'Bluebell <hello@bluebell.example>',
    requireTls: false,
  }),
  sms: createSmsSender({ url: `${OUTBOX_URL}/sms`, authorization: 'none', from: 'Bluebell' }),
};
