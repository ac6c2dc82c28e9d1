import { sortBy } from 'remeda';

export const CHART_DEFAULTS = { allergies: '', medicines: '', conditions: '', contraindications: '' };
export const TIMELINE_PAGE_SIZE = 20;

/**
 * Merges notes and consents into one page, newest first. Each list must hold its collection's next
 * TIMELINE_PAGE_SIZE + 1 records; the extra record shows that another page exists.
 */
export function buildTimelinePage({ notes, consents }) {
  const entries = sortBy(
    [
      ...notes.map((note) => ({ ...note, kind: 'note' })),
      ...consents.map((consent) => ({ ...consent, kind: 'consent' })),
    ],
    [(entry) => entry.at, 'desc'],
    [(entry) => entry.id, 'desc'],
  );
  const timeline = entries.slice(0, TIMELINE_PAGE_SIZE);
  const lastEntry = timeline.at(-1);
  return { timeline, nextCursor: entries.length > timeline.length ? [lastEntry.at, lastEntry.id] : null };
}
