import { markup } from '../../functions/domain/html.js';

const MAX_SHOWN_MESSAGE_COUNT = 200;

function renderMessage({ channel, to, subject, text }) {
  return markup`<article><small>${channel === 'sms' ? 'SMS' : 'E-mail'} to ${to}</small><h2>${subject}</h2><pre>${text}</pre></article>`;
}

export function renderOutboxPage(messages) {
  const newestMessages = messages.slice(-MAX_SHOWN_MESSAGE_COUNT).reverse();
  return String(markup`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta http-equiv="refresh" content="10" />
      <title>Bluebell outbox</title>
      <style>
        body { max-width: 680px; margin: 24px auto; padding: 0 16px; background: #f0f3f8; font-family: system-ui, sans-serif; }
        article { margin: 12px 0; padding: 16px 20px; border-radius: 20px; background: white; }
        h2 { margin: 4px 0; font-size: 17px; }
        pre { margin: 0; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
      </style>
      <h1>Outbox</h1>
      <p>Mail and SMS sent since the server started, newest first.</p>
      ${newestMessages.map(renderMessage)}
    </html>`);
}
