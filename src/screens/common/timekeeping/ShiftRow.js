import { joinCaption } from '@bluebell/functions/domain/text';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import { formatShiftDay, formatShiftDuration, formatShiftTimes, getShiftBadge } from './shiftText';

/** Leads with `name` in a list of several people's shifts, and with the day otherwise. */
export default function ShiftRow({ shift, name, now }) {
  const { timezone } = useSalon().business;
  const { openScreen } = useAppNavigation();
  const day = formatShiftDay(shift, timezone);
  const times = formatShiftTimes(shift, timezone);
  const leadingProps = name
    ? { avatarName: name, title: name, caption: joinCaption(day, times) }
    : { icon: 'time', hue: 'orange', title: day, caption: times };

  return (
    <ListRow
      {...leadingProps}
      value={formatShiftDuration(shift)}
      badge={getShiftBadge(shift, now)}
      onPress={() => openScreen('Shift', { shiftId: shift.id })}
    />
  );
}
