import { useState } from 'react';
import Button from '../../../components/Button';
import QueryView from '../../../components/QueryView';
import useCommandQuery from '../../../hooks/useCommandQuery';

/** A button that loads the page of the query `command` at `input.cursor`, then renders `children(page, reload)`. */
export default function OlderPage({ command, input, children }) {
  const [isRequested, setIsRequested] = useState(false);
  const pageQuery = useCommandQuery(command, isRequested && input.cursor && input);
  if (!input.cursor) return null;
  if (!isRequested) return <Button label="Show older" variant="link" onPress={() => setIsRequested(true)} />;
  return <QueryView query={pageQuery}>{(page) => children(page, pageQuery.retry)}</QueryView>;
}
