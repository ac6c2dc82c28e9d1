import { formatDayRange } from '@bluebell/functions/domain/time/timeText';
import { getDayEnd, getDayStart } from '@bluebell/functions/domain/time/zonedTime';
import { useState } from 'react';
import SelectInput from '../../../components/form/SelectInput';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import PeriodChips from '../../../components/PeriodChips';
import RecordList from '../../../components/RecordList';
import { useStaff } from '../../../hooks/useCatalog';
import usePagedQuery from '../../../hooks/usePagedQuery';
import usePeriod from '../../../hooks/usePeriod';
import useSalon from '../../../hooks/useSalon';
import { buildActivityQuery } from '../../../services/queries/account';
import { toRecordOptions } from '../../../utils/options';
import ACTIVITY_ACTIONS from './activityActions';
import ActivityRow from './ActivityRow';

const ACTION_OPTIONS = [
  { value: null, label: 'All activity', icon: 'list', hue: 'blue' },
  ...Object.entries(ACTIVITY_ACTIONS).map(([value, display]) => ({ value, ...display })),
];

const EMPTY_STATE = {
  icon: 'list',
  hue: 'orange',
  title: 'Nothing logged',
  message: 'Voids, refunds, overrides and other changes show here. Try more days or another filter.',
};

export default function ActivityLogScreen() {
  const { timezone } = useSalon().business;
  const staff = useStaff();
  const period = usePeriod('week');
  const [action, setAction] = useState(null);
  const [staffId, setStaffId] = useState(null);

  const fromInstant = getDayStart(period.range.fromDay, timezone);
  const toInstant = getDayEnd(period.range.toDay, timezone);
  const query = usePagedQuery(buildActivityQuery({ fromInstant, toInstant, action, staffId }));

  const staffOptions = [{ value: null, label: 'Everyone' }, ...toRecordOptions(staff.data)];

  return (
    <Screen title="Activity log" subtitle={formatDayRange(period.range)} isScrollable={false} isNarrow>
      <PeriodChips period={period} />
      <Grid columns={2}>
        <SelectInput label="Kind of activity" options={ACTION_OPTIONS} value={action} onChange={setAction} />
        <SelectInput label="Done by" options={staffOptions} value={staffId} onChange={setStaffId} />
      </Grid>
      <RecordList query={query} renderRow={(entry) => <ActivityRow entry={entry} />} empty={EMPTY_STATE} />
    </Screen>
  );
}
