import { formatCardDelta, formatCardUnits } from '@bluebell/functions/domain/cards/cardText';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDay } from '@bluebell/functions/domain/time/timeText';
import ListRow from '../../../components/ListRow';
import PagedListCard from '../../../components/PagedListCard';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useStaff } from '../../../hooks/useCatalog';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCardMovesQuery } from '../../../services/queries/cards';
import { getSourceRoute } from '../../../utils/sourceRoutes';
import { describeCardMove, sortNewestFirst } from './cardMoveDisplay';

export default function CardHistory({ card }) {
  const { business, today } = useSalon();
  const { openScreen } = useAppNavigation();
  const { getName } = useCustomerDirectory();
  const staff = useStaff();
  const movesQuery = usePagedQuery(buildCardMovesQuery(card.id));

  function renderMove(move) {
    const { detail, ...rowProps } = describeCardMove(move, getName);
    const route = move.invoiceId && getSourceRoute(move);
    const authorName = !route && staff.byId[move.byStaffId]?.name;
    return (
      <ListRow
        {...rowProps}
        caption={joinCaption(formatRelativeDay(move.day, today), detail, authorName, move.note)}
        value={move.delta !== 0 && formatCardDelta(card.kind, move.delta, business)}
        valueCaption={`${formatCardUnits(card.kind, move.remainingAfter, business)} left`}
        onPress={route && (() => openScreen(route.name, route.params))}
      />
    );
  }

  const sortedQuery = { ...movesQuery, data: movesQuery.data && sortNewestFirst(movesQuery.data) };
  return <PagedListCard title="History" query={sortedQuery} renderRow={renderMove} />;
}
