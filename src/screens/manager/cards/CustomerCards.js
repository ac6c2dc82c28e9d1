import { getCardStatus } from '@bluebell/functions/domain/posting/cardBalance';
import { useState } from 'react';
import { sortBy } from 'remeda';
import AppText from '../../../components/AppText';
import PagedListCard from '../../../components/PagedListCard';
import QueryView from '../../../components/QueryView';
import SectionTitle from '../../../components/SectionTitle';
import Skeleton from '../../../components/Skeleton';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useLiveQuery from '../../../hooks/useLiveQuery';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { buildActiveCustomerCardsQuery, buildAllCustomerCardsQuery } from '../../../services/queries/cards';
import { getCardKindDisplay } from './cardDisplay';
import CardFace from './CardFace';
import CardRow from './CardRow';

const PAGE_SIZE = 15;

/** A customer's active cards. The expired, used-up and cancelled ones are read only on request. */
export default function CustomerCards({ customerId }) {
  const { today } = useSalon();
  const { openScreen } = useAppNavigation();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const activeCardsQuery = useLiveQuery(buildActiveCustomerCardsQuery(customerId));
  const allCardsQuery = usePagedQuery(isShowingAll && buildAllCustomerCardsQuery(customerId), PAGE_SIZE);

  function renderActiveCards(cards) {
    const usableCards = cards.filter((card) => getCardStatus(card, today) === 'active');
    if (usableCards.length === 0) return <AppText color="secondary">No course or prepaid card at the moment.</AppText>;
    return sortBy(
      usableCards,
      (card) => card.kind,
      (card) => card.createdAt,
    ).map((card) => <CardFace key={card.id} card={card} onPress={() => openScreen('Card', { id: card.id })} />);
  }

  return (
    <>
      <SectionTitle
        title={isShowingAll ? 'All cards' : 'Active cards'}
        action={{ label: isShowingAll ? 'Show active' : 'Show all', onPress: () => setIsShowingAll(!isShowingAll) }}
      />
      {isShowingAll ? (
        <PagedListCard
          query={allCardsQuery}
          renderRow={(card) => <CardRow card={card} caption={getCardKindDisplay(card).label} />}
          empty={{
            icon: 'gift',
            hue: 'pink',
            title: 'No cards yet',
            message: 'Sell a course or a prepaid card at checkout.',
          }}
        />
      ) : (
        <QueryView query={activeCardsQuery} skeleton={<Skeleton blockHeights={[100]} rowCount={0} />}>
          {renderActiveCards}
        </QueryView>
      )}
    </>
  );
}
