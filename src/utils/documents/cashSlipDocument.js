import { markup } from '@bluebell/functions/domain/html';
import { partition } from 'remeda';
import { createDocument } from './documentPage';
import { renderTable } from './documentTable';

function renderSection({ title, lines }) {
  const toRow = ({ label, value }) => [label, value];
  const [[totalLine], otherLines] = partition(lines, (line) => line.isTotal);
  const table = renderTable({
    columns: [{}, { isNumeric: true }],
    rows: otherLines.map(toRow),
    totalRow: totalLine && toRow(totalLine),
  });
  return markup`${title && markup`<h2>${title}</h2>`}${table}`;
}

/**
 * A page to sign, for an entry or a closing. `facts` are `{ label, value }`, left out when blank;
 * `sections` are `{ title, lines: [{ label, value, isTotal }] }`; `signers` label the signature lines.
 */
export function createCashSlipDocument({ facts, sections, signers, ...page }) {
  const renderFact = ({ label, value }) => value && markup`<p><span class="muted">${label}:</span> ${value}</p>`;
  const renderSignature = (signer) =>
    markup`<p class="muted keep-together" style="max-width: 20em; margin-top: 4em; border-top: 0.5pt solid">${signer}</p>`;
  const body = markup`<div style="margin-bottom: 1em">${facts.map(renderFact)}</div>${sections.map(renderSection)}${signers.map(renderSignature)}`;
  return createDocument({ ...page, body });
}
