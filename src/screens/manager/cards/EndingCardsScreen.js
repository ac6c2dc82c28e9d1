import { normalizeGiftCode } from '@bluebell/functions/domain/sale/giftCode';
import { useState } from 'react';
import ChipGroup from '../../../components/ChipGroup';
import Screen from '../../../components/frame/Screen';
import RecordList from '../../../components/RecordList';
import SearchInput from '../../../components/SearchInput';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useLiveQuery from '../../../hooks/useLiveQuery';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCardsByStatusQuery, buildEndingCardsQuery, ENDING_SOON_DAY_COUNT } from '../../../services/queries/cards';
import { buildGiftCardsQuery } from '../../../services/queries/checkout';
import { toOptions } from '../../../utils/options';
import { CARD_STATUS_DISPLAY } from './cardDisplay';
import CardRow from './CardRow';

const FILTER_OPTIONS = toOptions({ ending: 'Ending soon', ...CARD_STATUS_DISPLAY });

const MAX_CODE_LENGTH = 20;
const NO_MATCH_TEXT = { title: 'No gift voucher found', message: 'Type the whole code, as printed on its receipt.' };

/** `status` opens the list on the cards with that status instead of those that end soon. */
export default function EndingCardsScreen({ status }) {
  const { today } = useSalon();
  const { getName } = useCustomerDirectory();
  const [filter, setFilter] = useState(status ?? 'ending');
  const [codeText, setCodeText] = useState('');
  const giftCode = normalizeGiftCode(codeText);
  const giftCardsQuery = useLiveQuery(giftCode && buildGiftCardsQuery([giftCode]));
  const isEnding = filter === 'ending';
  const cardsQuery = usePagedQuery(isEnding ? buildEndingCardsQuery(today) : buildCardsByStatusQuery(filter));

  const emptyText = isEnding
    ? {
        title: 'No card ends soon',
        message: `A card shows here in its last ${ENDING_SOON_DAY_COUNT} days, in time to book it in.`,
      }
    : { title: 'No cards in this list', message: 'Courses, prepaid cards and gift vouchers are sold at checkout.' };

  return (
    <Screen
      title="Customers’ cards"
      subtitle={isEnding ? `Ending within ${ENDING_SOON_DAY_COUNT} days, soonest first` : 'Newest first'}
      isScrollable={false}
    >
      <SearchInput label="Gift voucher code" maxLength={MAX_CODE_LENGTH} value={codeText} onChange={setCodeText} />
      {giftCode === '' && (
        <ChipGroup label="Cards" options={FILTER_OPTIONS} value={filter} onChange={setFilter} isScrollable />
      )}
      <RecordList
        query={giftCode ? giftCardsQuery : cardsQuery}
        renderRow={(card) => <CardRow card={card} title={card.code ?? getName(card.customerId)} caption={card.name} />}
        empty={{ icon: 'gift', hue: 'pink', ...(giftCode ? NO_MATCH_TEXT : emptyText) }}
      />
    </Screen>
  );
}
