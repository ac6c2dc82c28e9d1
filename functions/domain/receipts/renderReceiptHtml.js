import { markup } from '../html.js';
import { listBusinessDetails } from './receiptParts.js';

// Styles are inline because mail clients drop style sheets. Everything is black, as thermal printers have no grey.
const BODY_STYLE_BY_PAPER = {
  a4: 'max-width:150mm;padding:14mm 6mm;font-size:11pt',
  '80mm': 'max-width:72mm;padding:4mm;font-size:9pt',
  '58mm': 'max-width:48mm;padding:3mm;font-size:7.5pt',
};

function renderRow({ label, caption, code, value, isTotal }) {
  return markup`<tr style="vertical-align:top;break-inside:avoid;${isTotal && 'font-size:1.2em;font-weight:800'}">
    <td style="padding:.2em .6em .2em 0">${label}
      ${caption && markup`<div style="font-size:.85em">${caption}</div>`}
      ${code && markup`<div>Code <b style="font-family:monospace;white-space:nowrap">${code}</b></div>`}
    </td>
    <td style="padding:.2em 0;text-align:right;white-space:nowrap">${value}</td>
  </tr>`;
}

function renderSection({ title, rows }) {
  return markup`<div style="margin-top:.7em;padding-top:.6em;border-top:1px dashed">
    ${title && markup`<h3 style="margin:0 0 .2em;font-size:.85em;text-transform:uppercase">${title}</h3>`}
    <table style="width:100%;border-collapse:collapse;font-size:1em">${rows.map(renderRow)}</table>
  </div>`;
}

/** `paper` is `a4`, `80mm` or `58mm`. */
export function renderReceiptHtml({ title, notice, facts, sections }, business, paper) {
  return String(markup`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <style>@page { margin: ${paper === 'a4' ? '10mm' : '0'} }</style>
  </head>
  <body style="margin:0 auto;font-family:Helvetica,Arial,sans-serif;overflow-wrap:anywhere;${BODY_STYLE_BY_PAPER[paper]}">
    <div style="text-align:center">
      <h1 style="margin:0 0 .2em;font-size:1.6em">${business.name}</h1>
      ${listBusinessDetails(business).map((detail) => markup`<div>${detail}</div>`)}
    </div>
    <h2 style="margin:1em 0 .3em;font-size:1.25em">${title}</h2>
    ${notice && markup`<p style="padding:.4em;border:2px solid;text-align:center;font-weight:800">${notice}</p>`}
    ${facts.map(({ label, value }) => markup`<div>${label}: ${value}</div>`)}
    ${sections.map(renderSection)}
    <p style="margin:1.2em 0 0;text-align:center;white-space:pre-line">${business.receiptFooter}</p>
  </body>
</html>`);
}
