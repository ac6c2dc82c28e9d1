import { Fragment } from 'react';
import EmptyState from './EmptyState';
import ListCard from './ListCard';
import LoadMoreButton from './LoadMoreButton';
import QueryView from './QueryView';

/** A query's rows as one section of a scrolling screen, with "Show more" when it has further pages. */
export default function PagedListCard({ query, title, action, renderRow, empty }) {
  function renderRecords(records) {
    if (records.length === 0) return empty ? <EmptyState {...empty} /> : null;
    return (
      <>
        <ListCard title={title} action={action}>
          {records.map((record, index) => (
            <Fragment key={record.id}>{renderRow(record, index)}</Fragment>
          ))}
        </ListCard>
        <LoadMoreButton query={query} />
      </>
    );
  }
  return <QueryView query={query}>{renderRecords}</QueryView>;
}
