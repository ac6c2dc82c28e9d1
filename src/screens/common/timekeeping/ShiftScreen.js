import QueryScreen from '../../../components/frame/QueryScreen';
import Skeleton from '../../../components/Skeleton';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildShiftQuery } from '../../../services/queries/team';
import ShiftDetail from './ShiftDetail';

export default function ShiftScreen({ shiftId }) {
  const shiftQuery = useLiveQuery(buildShiftQuery(shiftId));
  return (
    <QueryScreen title="Shift" isNarrow query={shiftQuery} skeleton={<Skeleton blockHeights={[70]} rowCount={2} />}>
      {(shift) => <ShiftDetail shift={shift} />}
    </QueryScreen>
  );
}
