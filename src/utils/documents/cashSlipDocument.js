import { markup } from '@bluebell/functions/domain/html';
import { partition } from 'remeda';
import { renderFacts } from './documentFacts';
import { createDocument } from './documentPage';
import { renderTable } from './documentTable';

const STYLES = markup`
  <style>
    dl { margin-bottom: 1em; }
    .signatures { display: flex; flex-wrap: wrap; column-gap: 4em; }
    .signatures p { flex: 1 1 16em; margin-top: 5em; border-top: 0.5pt solid; }
  </style>`;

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
  const body = markup`
    ${STYLES}
    ${renderFacts(facts)}
    ${sections.map(renderSection)}
    <div class="signatures muted keep-together">${signers.map((signer) => markup`<p>${signer}</p>`)}</div>`;
  return createDocument({ ...page, body });
}
