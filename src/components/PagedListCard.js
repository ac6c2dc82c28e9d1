import { Fragment } from 'react';
import DividedRows from './DividedRows';
import EmptyState from './EmptyState';
import ListCard from './ListCard';
import LoadMoreButton from './LoadMoreButton';
import QueryView from './QueryView';

/**
 * A query's rows as one section of a scrolling screen, with "Show more" when it has further pages. `isInSheet` leaves
 * out the card, because a sheet is one.
 */
export default function PagedListCard({ query, title, action, renderRow, empty, isInSheet = false }) {
  function renderRecords(records) {
    if (records.length === 0) return empty ? <EmptyState {...empty} /> : null;
    const rows = records.map((record, index) => <Fragment key={record.id}>{renderRow(record, index)}</Fragment>);
    return (
      <>
        {isInSheet ? (
          <DividedRows>{rows}</DividedRows>
        ) : (
          <ListCard title={title} action={action}>
            {rows}
          </ListCard>
        )}
        <LoadMoreButton query={query} />
      </>
    );
  }
  return <QueryView query={query}>{renderRecords}</QueryView>;
}
