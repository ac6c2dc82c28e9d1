import { listSlotStarts } from '@bluebell/functions/domain/availability/startTimes';
import { getWeekday } from '@bluebell/functions/domain/time/days';
import { MINUTES_PER_DAY } from '@bluebell/functions/domain/time/durations';
import { formatMinuteOfDay } from '@bluebell/functions/domain/time/timeText';
import { getMinuteOfDay } from '@bluebell/functions/domain/time/zonedTime';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { unique } from 'remeda';
import ChipGroup from '../../../../components/ChipGroup';
import Stack from '../../../../components/Stack';
import { RADIUS, SPACE } from '../../../../constants/layout';
import palette from '../../../../constants/palette';
import useNow from '../../../../hooks/useNow';
import useSalon from '../../../../hooks/useSalon';

const HOURS_UNTIL_SET = { startMinute: 8 * 60, endMinute: 21 * 60 };
const SECTIONS = [
  { label: 'Morning', endMinute: 12 * 60 },
  { label: 'Afternoon', endMinute: 17 * 60 },
  { label: 'Evening', endMinute: MINUTES_PER_DAY },
];

function getSectionLabel(minuteOfDay) {
  return SECTIONS.find((section) => minuteOfDay < section.endMinute).label;
}

/** Lists `{ start, minute }` for the slots within the opening hours that begin at or after `notBefore`. */
function listOfferedSlots(business, day, notBefore) {
  const hours = business.openingHours?.[getWeekday(day)] ?? HOURS_UNTIL_SET;
  return listSlotStarts(day, business.timezone)
    .filter((start) => start >= notBefore)
    .map((start) => ({ start, minute: getMinuteOfDay(start, business.timezone) }))
    .filter(({ minute }) => minute >= hours.startMinute && minute < hours.endMinute);
}

/** The day's start times as chips. A taken time is dimmed, and can still be picked. */
export default function FreeTimes({ day, value, isFree, onChange }) {
  const { business, today } = useSalon();
  const now = useNow();
  const notBefore = day === today ? Math.min(now, value ?? now) : 0;
  const slots = useMemo(() => listOfferedSlots(business, day, notBefore), [business, day, notBefore]);
  const sectionLabels = unique(slots.map(({ minute }) => getSectionLabel(minute)));
  const [chosenLabel, setChosenLabel] = useState(
    () => value && getSectionLabel(getMinuteOfDay(value, business.timezone)),
  );
  const sectionLabel = sectionLabels.includes(chosenLabel) ? chosenLabel : sectionLabels[0];

  function toOption({ start, minute }) {
    const label = formatMinuteOfDay(minute);
    const isDimmed = !isFree(start);
    const style = [styles.time, !isDimmed && start !== value && styles.freeTime];
    return { value: start, label, 'aria-label': isDimmed ? `${label}, taken` : label, isDimmed, style };
  }

  if (slots.length === 0) return null;
  return (
    <Stack gap={SPACE.sm}>
      <ChipGroup
        label="Part of the day"
        options={sectionLabels.map((label) => ({ value: label, label, style: styles.section }))}
        value={sectionLabel}
        onChange={setChosenLabel}
      />
      <ChipGroup
        label="Free times"
        options={slots.filter(({ minute }) => getSectionLabel(minute) === sectionLabel).map(toOption)}
        value={value}
        onChange={onChange}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  time: { minWidth: '22.9%', paddingHorizontal: SPACE.xs, borderRadius: RADIUS.control },
  freeTime: { borderColor: palette.brandSoft },
});
