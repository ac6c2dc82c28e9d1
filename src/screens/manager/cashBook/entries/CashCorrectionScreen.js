import QueryScreen from '../../../../components/frame/QueryScreen';
import useLiveQuery from '../../../../hooks/useLiveQuery';
import { buildCashEntryQuery } from '../../../../services/queries/cashBook';
import CashCorrectionForm from './CashCorrectionForm';

export default function CashCorrectionScreen({ id }) {
  const entryQuery = useLiveQuery(buildCashEntryQuery(id));
  return (
    <QueryScreen title="Correct entry" isNarrow query={entryQuery}>
      {(entry) => <CashCorrectionForm entry={entry} />}
    </QueryScreen>
  );
}
