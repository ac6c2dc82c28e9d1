import { listBusinessDetails } from '../business/businessText.js';
import { joinCaption } from '../text.js';

function renderRow({ label, caption, code, value }) {
  const details = joinCaption(caption, code && `code ${code}`);
  return details ? `${label} (${details}): ${value}` : `${label}: ${value}`;
}

/** The plain-text part of a receipt e-mail. */
export function renderReceiptText({ title, notice, facts, sections }, business) {
  const paragraphs = [
    [business.name, ...listBusinessDetails(business)],
    [title, notice, ...facts.map(renderRow)],
    ...sections.map((section) => [section.title, ...section.rows.map(renderRow)]),
    [business.receiptFooter],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
