import { SIGNATURE_SIZE } from '@bluebell/functions/domain/clinical/signature';
import { formatBirthday } from '@bluebell/functions/domain/customers/birthday';
import { markup } from '@bluebell/functions/domain/html';
import { formatPhone } from '@bluebell/functions/domain/phone';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { getDay } from '@bluebell/functions/domain/time/zonedTime';
import { CHART_FIELD_LABELS, NOTE_FIELD_LABELS } from '../../constants/clinicalLabels';
import {
  formatAmendmentHeading,
  formatConsentSignature,
  formatNoteSignature,
  formatNoteTitle,
  listFilledFields,
} from '../clinicalText';
import { createDocument } from './documentPage';

function renderField({ label, text }) {
  return markup`<p><strong>${label}:</strong> ${text}</p>`;
}

function renderNote({ day, services, content, signature, amendments }, timezone) {
  const renderAmendment = (amendment) =>
    renderField({ label: formatAmendmentHeading(amendment, timezone), text: amendment.text });
  return markup`
    <section class="keep-together">
      <h2>${joinCaption(formatDay(day), formatNoteTitle(services))}</h2>
      ${listFilledFields(content, NOTE_FIELD_LABELS).map(renderField)}
      ${content.followUpDay && renderField({ label: 'Follow-up', text: formatDay(content.followUpDay) })}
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
  const chartFields = Object.entries(CHART_FIELD_LABELS).map(([name, label]) => ({
    label,
    text: chart[name] || 'None recorded',
  }));
  const birthdayText = customer.birthday && `Born ${formatBirthday(customer.birthday)}`;

  const body = markup`
    <h2>${customer.name}</h2>
    <p class="muted">${joinCaption(birthdayText, formatPhone(customer.phone, business.country))}</p>
    ${chart.alert && renderField({ label: 'Alert', text: chart.alert })}
    ${chartFields.map(renderField)}
    ${entries.map(renderEntry)}`;
  return createDocument({
    business,
    title: 'Clinical chart',
    subtitle: joinCaption('Confidential', formatDay(today)),
    body,
  });
}
