import Button from './Button';

export default function LoadMoreButton({ query }) {
  if (query.data && query.error) {
    return <Button variant="link" label="Could not load more. Retry" onPress={query.retry} />;
  }
  if (!query.hasMore && !query.isLoadingMore) return null;
  return <Button variant="link" label="Show more" isBusy={query.isLoadingMore} onPress={query.loadMore} />;
}
