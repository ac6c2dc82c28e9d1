import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDateTime } from '@bluebell/functions/domain/time/timeText';

/** Lists `{ name, label, text }` for each field of `labels` that `record` has filled in. */
export function listFilledFields(record, labels) {
  return Object.entries(labels)
    .map(([name, label]) => ({ name, label, text: record[name] }))
    .filter(({ text }) => text);
}

export function formatNoteTitle(services) {
  return services.map((service) => service.name).join(', ') || 'Chart note';
}

export function formatNoteSignature({ name, licenceNumber, at }, timezone) {
  const signerText = joinCaption(`Signed by ${name}`, licenceNumber && `licence ${licenceNumber}`);
  return `${signerText}\n${formatDateTime(at, timezone)}`;
}

export function formatAmendmentHeading({ authorName, at }, timezone) {
  return joinCaption(`Amended by ${authorName}`, formatDateTime(at, timezone));
}

export function formatConsentSignature({ signerName, witnessName, at }, timezone) {
  const signerText = joinCaption(`Signed by ${signerName}`, `taken by ${witnessName}`);
  return `${signerText}\n${formatDateTime(at, timezone)}`;
}
