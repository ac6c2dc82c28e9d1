import { markup } from '@bluebell/functions/domain/html';
import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { formatDay, formatDayRange, formatTime } from '@bluebell/functions/domain/time/timeText';
import { getDay } from '@bluebell/functions/domain/time/zonedTime';
import { formatNoteTitle } from '../clinicalText';
import { createDocument } from './documentPage';
import { renderTable } from './documentTable';

const STYLES = markup`
  <style>
    table { font-size: 0.9em; }
    td p { min-width: 11em; margin: 0; }
  </style>`;
const COLUMNS = ['Visit', 'Treatment', 'Product and lot'].map((title) => ({ title }));

function renderLines(lines) {
  return lines.filter(Boolean).map((line) => markup`<p>${line}</p>`);
}

function listTreatmentLines({ content, amendments }) {
  if (!content) return ['No signed note'];
  return [
    !content.diagnosis && !content.procedure && content.findings,
    content.diagnosis,
    content.procedure,
    joinCaption(content.site, content.dose),
    content.adverseEvents && `Adverse events: ${content.adverseEvents}`,
    ...amendments.map(({ text }) => `Amended: ${text}`),
  ];
}

export function createTreatmentRegisterDocument({ business, doctor, range, rows, getCustomerName }) {
  function toCells(row) {
    const { at, customerId, services, content } = row;
    return [
      [
        markup`<strong>${getCustomerName(customerId)}</strong>`,
        formatDay(getDay(at, business.timezone), 'd MMM yyyy'),
        formatTime(at, business.timezone),
      ],
      [markup`<strong>${formatNoteTitle(services)}</strong>`, ...listTreatmentLines(row)],
      [content?.product, content?.lot && `Lot ${content.lot}`],
    ].map(renderLines);
  }

  const { name, title, licence } = doctor;
  const body = markup`
    ${STYLES}
    <h2>${name}</h2>
    <p class="muted">${joinCaption(title, licence && `Licence ${licence.number}, ${licence.issuer}`)}</p>
    <h2>${formatCount(rows.length, 'treatment')}</h2>
    ${renderTable({ columns: COLUMNS, rows: rows.map(toCells) })}`;
  const subtitle = formatDayRange(range);
  return createDocument({
    business,
    title: 'Treatment register',
    subtitle,
    subject: joinCaption(name, subtitle),
    body,
  });
}
