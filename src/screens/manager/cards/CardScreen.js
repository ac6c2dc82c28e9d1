import QueryScreen from '../../../components/frame/QueryScreen';
import Skeleton from '../../../components/Skeleton';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildCardQuery } from '../../../services/queries/cards';
import CardDetail from './CardDetail';

export default function CardScreen({ id }) {
  const cardQuery = useLiveQuery(buildCardQuery(id));

  return (
    <QueryScreen title="Card" query={cardQuery} skeleton={<Skeleton blockHeights={[116, 70]} />}>
      {(card) => <CardDetail card={card} />}
    </QueryScreen>
  );
}
