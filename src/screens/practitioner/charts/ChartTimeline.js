import ConsentCard from './ConsentCard';
import OlderPage from './OlderPage';
import VisitNoteCard from './VisitNoteCard';

/** Renders one page of notes and consents, and then itself for the next page once that is requested. */
export default function ChartTimeline({ customer, page, expandedNoteId, onChanged }) {
  function renderEntry(entry) {
    if (entry.kind === 'consent') return <ConsentCard key={entry.id} consent={entry} />;
    return (
      <VisitNoteCard
        key={entry.id}
        note={entry}
        isInitiallyExpanded={entry.id === expandedNoteId}
        onChanged={onChanged}
      />
    );
  }

  return (
    <>
      {page.timeline.map(renderEntry)}
      <OlderPage command="getChart" input={{ customerId: customer.id, cursor: page.nextCursor }}>
        {(olderPage, reload) => <ChartTimeline customer={customer} page={olderPage} onChanged={reload} />}
      </OlderPage>
    </>
  );
}
