import { joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDay, formatTime } from '@bluebell/functions/domain/time/timeText';
import Screen from '../../../../components/frame/Screen';
import ListRow from '../../../../components/ListRow';
import RecordList from '../../../../components/RecordList';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import usePagedQuery from '../../../../hooks/usePagedQuery';
import useSalon from '../../../../hooks/useSalon';
import { DAY_CLOSINGS_QUERY } from '../../../../services/queries/cashBook';
import useEntryNames from '../useEntryNames';
import { describeDifference } from './closingLines';

export default function DayClosingsScreen() {
  const { business, today, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const { getAuthorName } = useEntryNames();
  const closingsQuery = usePagedQuery(DAY_CLOSINGS_QUERY);

  function renderClosing(closing) {
    const byline = joinCaption(formatTime(closing.at, business.timezone), getAuthorName(closing));
    return (
      <ListRow
        icon="lock-closed"
        hue="green"
        title={formatRelativeDay(closing.day, today)}
        caption={closing.banked > 0 ? `${byline}\n${formatMoney(closing.banked)} to the bank` : byline}
        value={formatMoney(closing.counted)}
        badge={describeDifference(closing.difference, business)}
        onPress={() => openScreen('DayClosing', { id: closing.id })}
      />
    );
  }

  const emptyState = {
    icon: 'lock-closed',
    hue: 'green',
    title: 'No closings yet',
    message: 'Count the drawer at the end of the day, and each count is kept here.',
    action: { label: 'Close the day', isWrite: true, onPress: () => openScreen('CloseDay') },
  };
  return (
    <Screen title="Past closings" subtitle="Every count of the drawer" isNarrow isScrollable={false}>
      <RecordList query={closingsQuery} renderRow={renderClosing} empty={emptyState} />
    </Screen>
  );
}
