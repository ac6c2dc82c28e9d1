import { getDayStart } from '@bluebell/functions/domain/time/zonedTime';
import { useState } from 'react';
import ChipGroup from '../../../components/ChipGroup';
import PagedListCard from '../../../components/PagedListCard';
import Stack from '../../../components/Stack';
import { APPOINTMENT_STATUS_DISPLAY } from '../../../constants/appointmentStatuses';
import useAppNavigation from '../../../hooks/useAppNavigation';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { buildPastVisitsQuery, buildUpcomingVisitsQuery } from '../../../services/queries/clinical';
import { toOptions } from '../../../utils/options';
import VisitRow from './VisitRow';

const PAGE_SIZE = 15;
const PERIODS = {
  upcoming: { label: 'Today and upcoming', emptyTitle: 'Nothing booked' },
  past: { label: 'Past visits', emptyTitle: 'No past visits' },
};

export default function PractitionerVisits({ staffId }) {
  const { business, today } = useSalon();
  const { openScreen } = useAppNavigation();
  const [period, setPeriod] = useState('upcoming');

  const todayStart = getDayStart(today, business.timezone);
  const visitsQuery = usePagedQuery(
    period === 'upcoming'
      ? buildUpcomingVisitsQuery({ staffId, fromInstant: todayStart })
      : buildPastVisitsQuery({ staffId, beforeInstant: todayStart }),
    PAGE_SIZE,
  );

  return (
    <Stack>
      <ChipGroup label="Visits" options={toOptions(PERIODS)} value={period} onChange={setPeriod} />
      <PagedListCard
        query={visitsQuery}
        renderRow={({ id, customerId, start, items, status }) => (
          <VisitRow
            customerId={customerId}
            at={start}
            services={items}
            badge={APPOINTMENT_STATUS_DISPLAY[status]}
            onPress={() => openScreen('Appointment', { id })}
          />
        )}
        empty={{
          icon: 'calendar',
          title: PERIODS[period].emptyTitle,
          message: 'Appointments from the calendar show here.',
        }}
      />
    </Stack>
  );
}
