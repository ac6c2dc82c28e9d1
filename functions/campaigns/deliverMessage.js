import { formatEmailFooter } from '../domain/business/businessText.js';
import { markup } from '../domain/html.js';

// Outlook ignores `white-space: pre-line`.
function renderLines(text) {
  return text.split('\n').map((line) => markup`${line}<br>`);
}

function renderEmail({ business, content, unsubscribeUrl }) {
  return String(markup`<!doctype html>
<html lang="en">
  <body style="margin:0;padding:24px 12px;background:#F0F3F8;font-family:system-ui,Arial,sans-serif">
    <div style="max-width:560px;margin:auto;border-radius:20px;overflow:hidden;background:#FFFFFF">
      <h1 style="margin:0;padding:20px 24px;background:#186BD8;color:#FFFFFF;font-size:22px">${business.name}</h1>
      <p style="margin:0;padding:24px;color:#202124;font-size:16px;line-height:1.5">${renderLines(content)}</p>
    </div>
    <p style="color:#5F6368;font-size:12px;line-height:1.5;text-align:center">
      ${renderLines(formatEmailFooter(business))}
      <a href="${unsubscribeUrl}" style="color:#5F6368">Unsubscribe</a>
    </p>
  </body>
</html>`);
}

/** Hands a result of `composeMessage` to the sender of `channel`, and resolves to that sender's result. */
export function deliverMessage({ dependencies, business }, { channel, to, subject, content, text, unsubscribeUrl }) {
  if (channel === 'sms') return dependencies.senders.sms.send(to, text);
  const html = renderEmail({ business, content, unsubscribeUrl });
  return dependencies.senders.email.send(to, text, { subject, html, replyTo: business.email, unsubscribeUrl });
}
