import { SIGNATURE_SIZE } from '@bluebell/functions/domain/clinical/signature';
import { formatBirthday } from '@bluebell/functions/domain/customers/birthday';
import { markup } from '@bluebell/functions/domain/html';
import { formatPhone } from '@bluebell/functions/domain/phone';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { getDay } from '@bluebell/functions/domain/time/zonedTime';
import { CHART_FIELD_LABELS, NOTE_FIELD_LABELS } from '../../constants/clinicalLabels';
import { LIGHT_PALETTE as colors } from '../../constants/palette';
import { formatAmendmentHeading, formatConsentSignature, formatNoteSignature, formatNoteTitle } from '../clinicalText';
import { renderFacts } from './documentFacts';
import { createDocument } from './documentPage';

const STYLES = markup`
  <style>
    section h2 { padding-top: 1em; margin-top: 1em; border-top: 0.5pt solid ${colors.fieldEdge}; }
    .alert { padding: 0.5em 0.8em; border: 1pt solid; border-radius: 4pt; color: ${colors.danger}; font-weight: 800; }
    .amendment { padding-left: 0.8em; border-left: 2pt solid ${colors.brand}; }
  </style>`;

/** Without `blankText`, the fields of `labels` that `record` leaves blank are omitted. */
function renderFields(record, labels, blankText) {
  return renderFacts(Object.entries(labels).map(([name, label]) => ({ label, value: record[name] || blankText })));
}

function renderNote({ day, services, content, signature, amendments }, timezone) {
  const renderAmendment = (amendment) =>
    markup`<p class="amendment"><strong>${formatAmendmentHeading(amendment, timezone)}</strong><br />${amendment.text}</p>`;
  return markup`
    <section class="keep-together">
      <h2>${joinCaption(formatDay(day), formatNoteTitle(services))}</h2>
      ${renderFields(content, NOTE_FIELD_LABELS)}
      ${content.followUpDay && renderFacts([{ label: 'Follow-up', value: formatDay(content.followUpDay) }])}
      <p class="muted">${formatNoteSignature(signature, timezone)}</p>
      ${amendments.map(renderAmendment)}
    </section>`;
}

function renderConsent(consent, timezone) {
  return markup`
    <section class="keep-together">
      <h2>${joinCaption(formatDay(getDay(consent.at, timezone)), `Consent to ${consent.serviceName}`)}</h2>
      <p>${consent.text}</p>
      <svg width="150" viewBox="0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}" role="img" aria-label="Signature">
        <path d="${consent.signaturePath}" fill="none" stroke="currentColor" stroke-width="4" stroke-linecap="round" />
      </svg>
      <p class="muted">${formatConsentSignature(consent, timezone)}</p>
    </section>`;
}

/** Drafts are omitted, because they are not yet part of the record. */
export function createChartDocument({ business, customer, chart, timeline, today }) {
  const entries = timeline.filter((entry) => entry.status !== 'draft');
  const renderEntry = (entry) =>
    entry.kind === 'note' ? renderNote(entry, business.timezone) : renderConsent(entry, business.timezone);
  const birthdayText = customer.birthday && `Born ${formatBirthday(customer.birthday)}`;

  const body = markup`
    ${STYLES}
    <h2>${customer.name}</h2>
    <p class="muted">${joinCaption(birthdayText, formatPhone(customer.phone, business.country))}</p>
    ${chart.alert && markup`<p class="alert">${chart.alert}</p>`}
    ${renderFields(chart, CHART_FIELD_LABELS, 'None recorded')}
    ${entries.map(renderEntry)}`;
  return createDocument({
    business,
    title: 'Clinical chart',
    subtitle: joinCaption('Confidential', formatDay(today)),
    subject: joinCaption(customer.name, birthdayText),
    body,
  });
}
