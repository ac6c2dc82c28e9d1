import { joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDay, formatTime } from '@bluebell/functions/domain/time/timeText';
import { getDay } from '@bluebell/functions/domain/time/zonedTime';
import ListRow from '../../../components/ListRow';
import { ACCOUNT_LABELS } from '../../../constants/moneyLabels';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import { getEntryRowProps } from './entryDisplay';
import useEntryNames from './useEntryNames';

export default function CashEntryRow({ entry, showsDay, showsAccount }) {
  const { business, today, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const { getPartyName } = useEntryNames();
  const isBackDated = getDay(entry.at, business.timezone) !== entry.day;
  const timeText = isBackDated ? 'Added later' : formatTime(entry.at, business.timezone);

  return (
    <ListRow
      {...getEntryRowProps(entry, business)}
      caption={joinCaption(
        showsDay ? formatRelativeDay(entry.day, today) : timeText,
        showsAccount && ACCOUNT_LABELS[entry.account],
        getPartyName(entry),
      )}
      valueCaption={entry.balanceAfter === undefined ? null : formatMoney(entry.balanceAfter)}
      onPress={() => openScreen('CashEntry', { id: entry.id })}
    />
  );
}
