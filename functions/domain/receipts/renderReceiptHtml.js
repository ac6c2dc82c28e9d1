// Styles are inline because mail clients drop style sheets, and relative so that they scale to any paper.
import { listBusinessDetails } from '../business/businessText.js';
import { markup } from '../html.js';

function renderRow({ label, caption, code, value, isTotal }) {
  return markup`
    <tr style="vertical-align:top;${isTotal && 'font-size:1.2em;font-weight:800'}">
      <td style="padding:.2em .6em .2em 0;border:0">
        ${label} ${caption && markup`<div style="font-size:.85em">${caption}</div>`}
      </td>
      <td style="padding:.2em 0;border:0;text-align:right;white-space:nowrap">${value}</td>
    </tr>
    ${code && markup`<tr><td colspan="2" style="padding:0 0 .4em;border:0">Code <b>${code}</b></td></tr>`}`;
}

function renderSection({ title, rows }) {
  return markup`
    <div style="margin-top:.7em;padding-top:.6em;border-top:1px dashed">
      ${title && markup`<h3 style="margin:0 0 .2em;font-size:.85em;text-transform:uppercase">${title}</h3>`}
      <table style="width:100%;border-collapse:collapse;font-size:1em">${rows.map(renderRow)}</table>
    </div>`;
}

/** Everything under the letterhead, for both the printout and the e-mail. */
export function renderReceiptBody({ notice, facts, sections }, business) {
  return markup`
    ${notice && markup`<p style="padding:.4em;border:2px solid;text-align:center;font-weight:800">${notice}</p>`}
    ${facts.map(({ label, value }) => markup`<div>${label}: ${value}</div>`)}
    ${sections.map(renderSection)}
    <p style="margin:1.2em 0 0;text-align:center;white-space:pre-line">${business.receiptFooter}</p>`;
}

/** The HTML part of a receipt e-mail. */
export function renderReceiptHtml(receipt, business) {
  return String(markup`
    <div style="max-width:480px;margin:0 auto;font:15px/1.4 Helvetica,Arial,sans-serif">
      <h1 style="margin:0 0 .2em;font-size:1.6em">${business.name}</h1>
      ${listBusinessDetails(business).map((detail) => markup`<div>${detail}</div>`)}
      <h2 style="margin:1em 0 .3em;font-size:1.25em">${receipt.title}</h2>
      ${renderReceiptBody(receipt, business)}
    </div>`);
}
