import { formatDay } from '@bluebell/functions/domain/time/timeText';

export default {
  doctor_required: ({ serviceName }) => `${serviceName} is a clinical service. Choose a doctor for it.`,
  licence_not_valid: ({ serviceName, staffName, expiresAt }) => {
    const problem = expiresAt
      ? `The licence of ${staffName} is not valid after ${formatDay(expiresAt)}.`
      : `${staffName} has no licence on file.`;
    return `${problem} Choose another doctor for ${serviceName}, or have the owner update the licence in Practitioners.`;
  },
  licence_requires_doctor: ({ staffName }) => `Mark ${staffName} as a doctor in Staff before adding a licence.`,
  clinical_sale_needs_customer: ({ name }) => `${name} is a clinical service and goes in a chart. Choose the customer.`,
  not_visit_doctor: 'Only the doctor who saw the customer writes the note for this visit.',
  visit_not_started: 'Check the customer in first, then write the note.',
  not_note_author: 'Only its author can change this note. Add a note of your own instead.',
  note_already_signed: 'This note is signed and locked. Add an amendment instead.',
  note_not_signed: 'This note is still a draft. Edit it directly.',
  note_empty: 'Enter findings, a diagnosis or a procedure before you sign.',
  follow_up_not_after_visit: 'Choose a day after this visit.',
  amendment_limit_reached: 'This note cannot take more amendments. Write a new note instead.',
  consent_not_required: 'This visit no longer needs this consent. Go back and check the appointment.',
  consent_already_signed: 'Consent for this treatment is already on file.',
  consent_text_changed: 'The consent text has just changed. Go back, and ask the customer to read it again.',
  register_too_large: 'These dates hold too many treatments for one register. Choose a shorter range.',
};
