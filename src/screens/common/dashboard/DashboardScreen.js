import { addDays } from '@bluebell/functions/domain/time/days';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import Stack from '../../../components/Stack';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCalendarAppointmentsQuery } from '../../../services/queries/calendar';
import TrialBanner from '../../owner/subscription/TrialBanner';
import TrialPill from '../../owner/subscription/TrialPill';
import ClinicalReminders from '../../practitioner/charts/ClinicalReminders';
import OwnMonthCard from '../../practitioner/earnings/OwnMonthCard';
import UnbilledVisitsNotice from '../calendar/UnbilledVisitsNotice';
import SetupChecklist from '../settings/SetupChecklist';
import ClockCard from '../timekeeping/ClockCard';
import ClockedInTile from '../timekeeping/ClockedInTile';
import FlaggedShiftsNotice from '../timekeeping/FlaggedShiftsNotice';
import ModuleTiles from './ModuleTiles';
import RevenueToday from './RevenueToday';
import TodayTiles from './TodayTiles';
import UncompletedVisitsCard from './UncompletedVisitsCard';
import UpNext from './UpNext';

export default function DashboardScreen() {
  const { business, member, today, hasPermission } = useSalon();
  const isPractitioner = member.role === 'practitioner';
  const staffId = hasPermission('manageAllAppointments') ? null : member.id;
  const appointmentsQuery = useLiveQuery(buildCalendarAppointmentsQuery({ days: [today], staffId }));
  const reminders = (
    <>
      <ClinicalReminders />
      {isPractitioner && <UncompletedVisitsCard />}
    </>
  );

  return (
    <Screen isTab title={business.name} subtitle={formatDay(today, 'EEEE d MMMM')} actions={<TrialPill />}>
      <TrialBanner />
      {hasPermission('manageShifts') && <FlaggedShiftsNotice />}
      {hasPermission('manageSales') && <UnbilledVisitsNotice toDay={addDays(today, -1)} />}
      {hasPermission('viewReports') && <RevenueToday />}
      <TodayTiles
        appointments={appointmentsQuery.data}
        extraTile={hasPermission('manageShifts') && <ClockedInTile />}
      />
      <Grid>
        <Stack>
          {hasPermission('manageBusiness') && <SetupChecklist />}
          {isPractitioner && <ClockCard />}
          <UpNext query={appointmentsQuery} reminders={reminders} />
        </Stack>
        <Stack>
          {isPractitioner ? <OwnMonthCard /> : <ClockCard />}
          <ModuleTiles />
        </Stack>
      </Grid>
    </Screen>
  );
}
