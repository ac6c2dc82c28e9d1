import { useState } from 'react';
import Button from '../../../components/Button';
import QueryView from '../../../components/QueryView';
import useCommandQuery from '../../../hooks/useCommandQuery';
import ConsentCard from './ConsentCard';
import VisitNoteCard from './VisitNoteCard';

/** Renders one page of notes and consents, and then itself for the next page once that is requested. */
export default function ChartTimeline({ customer, page, expandedNoteId, onChanged }) {
  const [isNextPageShown, setIsNextPageShown] = useState(false);
  const { timeline, nextCursor } = page;
  const nextPageInput = isNextPageShown && nextCursor && { customerId: customer.id, cursor: nextCursor };
  const nextPageQuery = useCommandQuery('getChart', nextPageInput);

  return (
    <>
      {timeline.map((entry) =>
        entry.kind === 'note' ? (
          <VisitNoteCard
            key={entry.id}
            note={entry}
            isInitiallyExpanded={entry.id === expandedNoteId}
            onChanged={onChanged}
          />
        ) : (
          <ConsentCard key={entry.id} consent={entry} />
        ),
      )}
      {nextCursor && !isNextPageShown ? (
        <Button label="Show older" variant="link" onPress={() => setIsNextPageShown(true)} />
      ) : null}
      {nextPageInput ? (
        <QueryView query={nextPageQuery}>
          {(nextPage) => <ChartTimeline customer={customer} page={nextPage} onChanged={nextPageQuery.retry} />}
        </QueryView>
      ) : null}
    </>
  );
}
