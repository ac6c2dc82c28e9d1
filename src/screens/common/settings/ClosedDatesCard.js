import { groupConsecutiveDays } from '@bluebell/functions/domain/business/closedDays';
import { formatCount } from '@bluebell/functions/domain/text';
import { listDays } from '@bluebell/functions/domain/time/days';
import { formatDayRange } from '@bluebell/functions/domain/time/timeText';
import { difference, unique } from 'remeda';
import DayRangeSheet from '../../../components/DayRangeSheet';
import IconButton from '../../../components/IconButton';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import useDisclosure from '../../../hooks/useDisclosure';
import useFormField from '../../../hooks/useFormField';
import useSalon from '../../../hooks/useSalon';

export default function ClosedDatesCard() {
  const { today } = useSalon();
  const { value: closedDays, onChange, error } = useFormField('closedDays');
  const sheet = useDisclosure();
  const upcomingRanges = groupConsecutiveDays(closedDays.filter((day) => day >= today));

  function renderRange(range) {
    const days = listDays(range);
    const title = formatDayRange(range);
    const removeRange = () => onChange(difference(closedDays, days));
    return (
      <ListRow
        key={range.fromDay}
        icon="calendar-clear"
        hue="orange"
        title={title}
        caption={formatCount(days.length, 'day')}
        trailing={<IconButton icon="trash" label={`Remove ${title}`} variant="plain" onPress={removeRange} />}
      />
    );
  }

  return (
    <>
      <ListCard title="Closed dates" action={{ label: 'Add dates', onPress: sheet.open }}>
        {upcomingRanges.map(renderRange)}
        {upcomingRanges.length === 0 && (
          <ListRow
            icon="sunny"
            hue="grey"
            title="None coming up"
            caption="Add holidays and other days when you close."
          />
        )}
      </ListCard>
      {error ? <Notice hue="red" message={error} /> : null}
      {sheet.isOpen && (
        <DayRangeSheet
          title="Closed dates"
          confirmLabel="Add these dates"
          range={{ fromDay: today, toDay: today }}
          onChange={(range) => onChange(unique([...closedDays, ...listDays(range)]))}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
