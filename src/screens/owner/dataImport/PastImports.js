import PagedListCard from '../../../components/PagedListCard';
import usePagedQuery from '../../../hooks/usePagedQuery';
import { IMPORTS_QUERY } from '../../../services/queries/imports';
import PastImportRow from './PastImportRow';

const PAGE_SIZE = 10;

export default function PastImports() {
  const importsQuery = usePagedQuery(IMPORTS_QUERY, PAGE_SIZE);
  return (
    <PagedListCard
      title="Past imports"
      query={importsQuery}
      renderRow={(importRecord) => <PastImportRow importRecord={importRecord} />}
    />
  );
}
