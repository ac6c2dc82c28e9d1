import { markup } from '@bluebell/functions/domain/html';
import { renderReceiptBody } from '@bluebell/functions/domain/receipts/renderReceiptHtml';
import { LIGHT_PALETTE as colors } from '../../constants/palette';
import { renderFacts } from './documentFacts';
import { createDocument } from './documentPage';

const A4_STYLES = markup`
  <style>
    dt { width: 6.5em; }
    table { margin-top: 1.4em; }
    .summary { width: 55%; margin-left: auto; break-inside: avoid; }
    .total { font-size: 1.2em; }
    .notice { padding: 0.6em; border: 1.5pt solid; color: ${colors.danger}; text-align: center; font-weight: 800; }
    .footer { margin-top: 3em; text-align: center; }
  </style>`;

function renderRow({ label, caption, code, value, isTotal }) {
  return markup`
    <tr class="${isTotal && 'total'}">
      <td>
        ${label} ${caption && markup`<div class="muted">${caption}</div>`}
        ${code && markup`<div>Code <b>${code}</b></div>`}
      </td>
      <td class="numeric">${value}</td>
    </tr>`;
}

/** The items fill the page's width. Totals and payments, which have no captions, stand under their amounts. */
function renderSection({ title, rows }, index) {
  const isSummary = index > 0 && rows.every((row) => !row.caption);
  const heading = title ?? (!isSummary && 'Details');
  return markup`
    <table class="${isSummary && 'summary'}">
      ${heading && markup`<thead><tr><th colspan="2">${heading}</th></tr></thead>`}
      <tbody>${rows.map(renderRow)}</tbody>
    </table>`;
}

function renderA4Body({ notice, facts, sections }, business) {
  return markup`
    ${A4_STYLES} ${notice && markup`<p class="notice">${notice}</p>`}
    ${renderFacts(facts)} ${sections.map(renderSection)}
    <p class="footer muted">${business.receiptFooter}</p>`;
}

export function createReceiptDocument({ receipt, business, paper }) {
  const renderBody = paper === 'a4' ? renderA4Body : renderReceiptBody;
  return createDocument({ business, paper, title: receipt.title, body: renderBody(receipt, business) });
}
