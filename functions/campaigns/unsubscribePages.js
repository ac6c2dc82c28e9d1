import { markup } from '../domain/html.js';

function renderPage(title, content) {
  return String(markup`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>${title}</title>
    <style>
      body { margin: 0; padding: 15vh 16px 16px; background: #F0F3F8; color: #202124; font-family: system-ui, sans-serif }
      main { max-width: 380px; margin: auto; padding: 24px; border-radius: 20px; background: #FFFFFF }
      h1 { margin: 0; font-size: 24px; font-weight: 800 }
      p { color: #5F6368; line-height: 1.5; overflow-wrap: anywhere }
      button { width: 100%; height: 52px; border: 0; border-radius: 16px; background: #186BD8; color: #FFFFFF;
        font: inherit; font-weight: 800; cursor: pointer }
    </style>
  </head>
  <body><main><h1>${title}</h1>${content}</main></body>
</html>`);
}

export function renderConfirmationPage(business) {
  return renderPage(
    'Stop these messages?',
    markup`<p>You will get no more offers or news from ${business.name}, by e-mail or SMS.</p>
      <form method="post"><button>Unsubscribe</button></form>`,
  );
}

export function renderUnsubscribedPage(business) {
  return renderPage(
    'You are unsubscribed',
    markup`<p>${business.name} will send you no more offers or news. Messages about your own appointments still arrive.</p>`,
  );
}

export function renderUnknownLinkPage() {
  return renderPage(
    'This link does not work',
    markup`<p>It is incomplete, too old, or from a test message. Ask the salon to take you off its list.</p>`,
  );
}
