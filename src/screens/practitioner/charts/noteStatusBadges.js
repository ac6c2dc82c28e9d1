/** By an appointment's `visitNoteStatus` or a note's `status`. */
export const NOTE_STATUS_BADGES = {
  none: { label: 'No note', hue: 'orange' },
  draft: { label: 'Draft', hue: 'yellow' },
  signed: { label: 'Signed', hue: 'green' },
};
